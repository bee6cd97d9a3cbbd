name: Photosynthesis in Higher Plants
class: 11
examUnits: [Plant physiology]
streams: [NEET, MHTCET]
topics:
  - key: light-reactions
    name: Pigments and light reactions
    remedy: |-
      Students assume that photosystem I acts first and that cyclic flow makes NADPH. Draw the Z scheme from water through PS II and PS I to NADP, and mark the side of the membrane for each step. Protons collect in the lumen, while ATP and NADPH form in the stroma.
  - key: carbon-fixation
    name: Carbon fixation and limiting factors
    remedy: |-
      A frequent error is to think that $C_4$ plants have no Calvin cycle. They run it in the bundle sheath, after a first fixation in the mesophyll. Work out energy costs per carbon dioxide before scaling up, and on a graph call a factor limiting only where raising it raises the rate.
note: |-
  ### Light reactions

  In the thylakoids, **PS II** (P680) takes electrons from water and releases oxygen. The electrons pass through carriers to **PS I** (P700) and then reduce NADP. Protons accumulate in the lumen and drive ATP synthase as they return to the stroma. Cyclic flow uses only PS I and makes only ATP.

  ### Calvin cycle

  Carboxylation, reduction and regeneration occur in the stroma. RuBisCO adds $\ce{CO2}$ to RuBP, forming two molecules of 3-PGA. Each $\ce{CO2}$ costs **3 ATP and 2 NADPH**.

  ### The Hatch and Slack pathway

  In maize and sorghum, mesophyll cells use PEP carboxylase to form oxaloacetate. Four-carbon acids then release $\ce{CO2}$ in the bundle sheath, where RuBisCO works. This Kranz arrangement suppresses **photorespiration**, a wasteful process that makes neither sugar nor ATP.

  ### Limiting factors

  The factor nearest its minimum sets the rate. In the field this is usually carbon dioxide.
formulas:
  - key: reaction-centres
    name: Reaction centres
    expression: 'The reaction centre is P680 in photosystem II and P700 in photosystem I.'
    note: 'Both are chlorophyll a; the numbers are absorption peaks in nanometres.'
  - key: splitting-of-water
    name: Splitting of water
    expression: 'Two water molecules yield one oxygen molecule, four protons and four electrons.'
    note: 'This occurs at PS II, on the lumen side of the thylakoid membrane.'
  - key: cyclic-photophosphorylation
    name: Cyclic photophosphorylation
    expression: 'Cyclic electron flow makes ATP but neither NADPH nor oxygen.'
    note: 'It needs only PS I and can occur in the stroma lamellae.'
  - key: cost-of-one-glucose
    name: Cost of one glucose
    expression: 'Six turns of the Calvin cycle use 18 ATP and 12 NADPH.'
    note: 'Each turn uses 2 ATP in reduction and 1 ATP in regeneration.'
  - key: first-stable-products
    name: First stable products
    expression: 'The first product is 3-PGA in the Calvin cycle and oxaloacetate in the Hatch and Slack pathway.'
    note: 'The acceptors are RuBP (five carbons) and PEP (three carbons), respectively.'
  - key: photorespiration
    name: Photorespiration
    expression: 'With oxygen, RuBisCO converts RuBP into one phosphoglycerate and one phosphoglycolate.'
    note: 'The pathway uses ATP and releases carbon dioxide.'
questions:
  - key: primary-acceptor-in-maize
    topic: carbon-fixation
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the primary acceptor of carbon dioxide in the mesophyll cells of maize?
    options:
      - 'Oxaloacetic acid'
      - 'Phosphoenolpyruvate'
      - 'Phosphoglyceric acid'
      - 'Ribulose bisphosphate'
    answer: 'B'
    solution: |-
      Maize is a $C_4$ plant, and its mesophyll fixes carbon dioxide onto phosphoenolpyruvate. Oxaloacetic acid is the product of that reaction, not the acceptor.
  - key: heavy-oxygen-tracer
    topic: light-reactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An illuminated alga is given water labelled with $\ce{^{18}O}$ and unlabelled carbon dioxide. Which product of the light reactions receives the label directly from the splitting of water?
    options:
      - 'NADPH formed beyond photosystem I'
      - 'Oxygen released at photosystem II'
      - 'NADPH formed beyond photosystem II'
      - 'Oxygen released at photosystem I'
    answer: 'B'
    solution: |-
      The water-splitting complex is attached to photosystem II and releases the oxygen atoms of water as oxygen gas. Only electrons and protons from water contribute to NADPH.
  - key: one-photosystem-active
    topic: light-reactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In a chloroplast preparation only photosystem I is active, and its electrons return to it through the carriers. What is produced?
    options:
      - 'NADPH and oxygen'
      - 'NADPH only'
      - 'ATP only'
      - 'ATP and NADPH'
    answer: 'C'
    solution: |-
      Cyclic flow builds a proton gradient and so makes ATP. No electrons leave to reduce NADP, and no water is split.
  - key: light-response-curve
    topic: carbon-fixation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The graph shows the rate of photosynthesis of a well-watered wheat leaf in normal air at its optimum temperature.

      ![Rate of photosynthesis against light intensity, with point P on the rising part and point Q on the level part](../figures/biology-light-response.svg)

      Which factor is most likely to limit the rate at P and at Q, respectively?
    options:
      - 'Carbon dioxide; carbon dioxide'
      - 'Light; carbon dioxide'
      - 'Light; light'
      - 'Carbon dioxide; light'
    answer: 'B'
    solution: |-
      At P, more light raises the rate, so light is limiting. At Q more light has no effect. Water and temperature are favourable, so carbon dioxide is the likely limit there.
  - key: thylakoid-proton-gradient
    topic: light-reactions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** In light, the thylakoid lumen has a lower pH than the stroma.

      **Reason:** Water splitting and electron transport both add protons to the lumen.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'A'
    solution: |-
      Water is split on the inner side of the membrane, and plastoquinone carries further protons inwards. More protons mean a lower pH, so the reason explains the assertion.
  - key: sorghum-leaf-enzymes
    topic: carbon-fixation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Why is photorespiration negligible in a sorghum leaf?
    options:
      - 'Its Calvin cycle runs at night, when no oxygen is evolved'
      - 'Its RuBisCO has an active site that cannot bind any oxygen'
      - 'Four-carbon acids release carbon dioxide around its RuBisCO'
      - 'PEP carboxylase replaces RuBisCO in its Calvin cycle'
    answer: 'C'
    solution: |-
      Decarboxylation of $C_4$ acids keeps carbon dioxide high in the bundle sheath, so it outcompetes oxygen at RuBisCO. The enzyme itself can still bind oxygen.
  - key: acid-bath-thylakoids
    topic: light-reactions
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Isolated thylakoids are soaked in the dark until the lumen reaches the pH of a first buffer. Still in the dark, they are moved to a second buffer containing ADP and phosphate. Which treatment gives a burst of ATP?
    options:
      - 'pH 8 and then pH 4, with intact membranes'
      - 'pH 4 and then pH 8, with proton-leaky membranes'
      - 'pH 4 and then pH 8, with intact membranes'
      - 'pH 8 and then pH 4, with proton-leaky membranes'
    answer: 'C'
    solution: |-
      ATP synthase needs protons to flow through it from the lumen outwards. A lumen at pH 4 in a medium at pH 8 supplies this gradient without light. The reverse gradient points the wrong way, and a leaky membrane lets protons bypass the enzyme.
  - key: oxygen-to-sugar-budget
    topic: carbon-fixation
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A $C_3$ chloroplast releases 24 molecules of $\ce{O2}$. Assume that non-cyclic flow makes 1.25 ATP per NADPH, that all the NADPH is used in the Calvin cycle, and that there is no photorespiration. How many hexose molecules can be formed, and how many ATP must cyclic flow supply?
    options:
      - '8 hexoses and 24 ATP'
      - '2 hexoses and 6 ATP'
      - '4 hexoses and 24 ATP'
      - '4 hexoses and 12 ATP'
    answer: 'D'
    solution: |-
      Each $\ce{O2}$ supplies four electrons, enough for 2 NADPH, so 48 NADPH form. At 12 NADPH per hexose these make 4 hexoses, which need $4\times18=72$ ATP. Non-cyclic flow gives $48\times1.25=60$ ATP, leaving 12 for cyclic flow.
