name: Microbes in Human Welfare
class: 12
examUnits: [Biology and human welfare]
streams: [NEET, MHTCET]
topics:
  - key: products
    name: Household and industrial products
    remedy: |-
      Students remember a product but attach it to the wrong microbe, especially cyclosporin A, statins and the organic acids. Learn each as a set of four: microbe, its group, product and use. Say *Trichoderma polysporum* and *Monascus purpureus* with their products until the pairs stop swapping.
  - key: environment
    name: Sewage, biogas and farming
    remedy: |-
      A high BOD is often misread as plenty of oxygen, when it means plenty of organic waste. Trace sewage in order through settling, aeration, a second settling and anaerobic digestion. For farm microbes, separate those that supply nutrients from those that control pests.
note: |-
  ### Food and industry

  Lactic acid bacteria set curd and raise its vitamin $\mathrm{B_{12}}$. *Saccharomyces cerevisiae* raises bread and makes ethanol. Wine and beer are not distilled; whisky, brandy and rum are. Fleming discovered penicillin, and Chain and Florey established its use.

  ### Sewage

  - **Primary treatment** is physical: filtration and sedimentation.
  - **Secondary treatment** is biological: aerobic flocs consume organic matter and lower the BOD.
  - Settled flocs form **activated sludge**. A little returns as inoculum; the rest goes to anaerobic digesters, which give biogas.

  Methanogens also live in the rumen of cattle, which is why dung works in a biogas plant.

  ### Farming

  **Biocontrol** uses ladybirds against aphids, dragonflies against mosquitoes, *Bacillus thuringiensis* against caterpillars and *Trichoderma* against plant pathogens. **Biofertilisers** include nitrogen-fixing bacteria, cyanobacteria in paddy fields, and mycorrhizal fungi that absorb phosphorus.
formulas:
  - key: organic-acids
    name: Organic acids
    expression: '*Aspergillus niger* gives citric acid, *Acetobacter aceti* acetic acid and *Clostridium butylicum* butyric acid.'
    note: 'The first is a fungus; the other two are bacteria.'
  - key: cyclosporin-a
    name: Cyclosporin A
    expression: 'The fungus *Trichoderma polysporum* produces the immunosuppressant cyclosporin A.'
    note: 'It is given to organ-transplant patients.'
  - key: statins
    name: Statins
    expression: 'The yeast *Monascus purpureus* produces statins, which lower blood cholesterol.'
    note: 'They competitively inhibit an enzyme of cholesterol synthesis.'
  - key: streptokinase
    name: Streptokinase
    expression: 'Streptokinase from *Streptococcus* is used to remove clots from blood vessels.'
    note: 'It is given after a myocardial infarction.'
  - key: biochemical-oxygen-demand
    name: Biochemical oxygen demand
    expression: 'BOD is the oxygen that bacteria would consume in oxidising all the organic matter in one litre of water.'
    note: 'A greater BOD means a greater polluting potential.'
  - key: nitrogen-fixing-biofertilisers
    name: Nitrogen-fixing biofertilisers
    expression: '*Rhizobium* fixes nitrogen in legume nodules, while *Azotobacter* and *Azospirillum* fix it free in the soil.'
    note: '*Anabaena* and *Nostoc* are nitrogen-fixing cyanobacteria.'
  - key: baculoviruses
    name: Baculoviruses
    expression: 'Viruses of the genus *Nucleopolyhedrovirus* act as species-specific insecticides.'
    note: 'They spare non-target insects, which suits integrated pest management.'
questions:
  - key: cheese-holes
    topic: products
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The large holes in Swiss cheese are left by a gas that *Propionibacterium* releases. The gas is
    options:
      - 'carbon dioxide'
      - 'methane'
      - 'hydrogen sulphide'
      - 'oxygen'
    answer: 'A'
    solution: |-
      Fermentation by this bacterium releases much carbon dioxide, which is trapped as the cheese ripens. Methane comes from methanogens.
  - key: transplant-drug
    topic: products
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      After a kidney transplant, a patient takes a microbial product to suppress rejection of the organ. Its source is
    options:
      - '*Monascus purpureus*'
      - '*Clostridium butylicum*'
      - '*Trichoderma polysporum*'
      - '*Saccharomyces cerevisiae*'
    answer: 'C'
    solution: |-
      The drug is cyclosporin A, an immunosuppressant from *Trichoderma polysporum*. *Monascus purpureus* yields statins, which lower cholesterol.
  - key: phosphorus-poor-soil
    topic: environment
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An orchard's soil has enough nitrogen, but its trees absorb too little phosphorus. Which root partner would help most directly?
    options:
      - '*Rhizobium*'
      - '*Glomus*'
      - '*Anabaena*'
      - '*Azospirillum*'
    answer: 'B'
    solution: |-
      *Glomus* forms mycorrhiza, whose hyphae absorb phosphorus and pass it to the plant. The other three are used for nitrogen fixation.
  - key: sparing-pollinators
    topic: environment
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A grower must control one caterpillar species without harming bees. A suitable baculovirus is a good choice because it
    options:
      - 'infects the crop and makes its leaves distasteful'
      - 'multiplies freely in soil and attacks only pupae'
      - 'infects only a narrow range of insect hosts'
      - 'makes a crystal toxin that bees can digest'
    answer: 'C'
    solution: |-
      Baculoviruses are narrow-spectrum pathogens, so non-target insects are spared. Crystal toxins are made by *Bacillus thuringiensis*.
  - key: match-microbial-products
    topic: products
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each product with its use.

      | Product | Use |
      | --- | --- |
      | P. Lipase | I. Clearing fruit juice |
      | Q. Pectinase | II. Lowering cholesterol |
      | R. Streptokinase | III. Removing oily stains |
      | S. Statin | IV. Dissolving clots |
    options:
      - 'P-III, Q-I, R-II, S-IV'
      - 'P-III, Q-I, R-IV, S-II'
      - 'P-I, Q-III, R-IV, S-II'
      - 'P-II, Q-I, R-IV, S-III'
    answer: 'B'
    solution: |-
      Lipases in detergents break down oils, and pectinases clarify juices. Streptokinase removes clots, while statins inhibit cholesterol synthesis.
  - key: sewage-statements
    topic: environment
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which statements about sewage treatment are correct?

      I. Flocs are masses of bacteria associated with fungal filaments.

      II. Activated sludge is the sediment formed in primary treatment.

      III. Part of the activated sludge is returned to the aeration tank.
    options:
      - 'II and III only'
      - 'I, II and III'
      - 'I and II only'
      - 'I and III only'
    answer: 'D'
    solution: |-
      Flocs grow during secondary treatment and settle as activated sludge, a little of which is reused as inoculum. The sediment of primary treatment is primary sludge, so II is false.
  - key: air-supply-failure
    topic: environment
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The air supply to a sewage plant's aeration tank fails for several days, while inflow and primary treatment stay the same. How does the BOD entering and leaving that tank compare with normal?
    options:
      - 'Entering: unchanged; leaving: unchanged'
      - 'Entering: higher; leaving: higher'
      - 'Entering: unchanged; leaving: lower'
      - 'Entering: unchanged; leaving: higher'
    answer: 'D'
    solution: |-
      The incoming primary effluent is not affected. Without air, the aerobic flocs oxidise less organic matter, so more remains and the outgoing BOD is higher.

      BOD measures the oxygen still needed, not the oxygen present.
  - key: compare-treatment-stages
    topic: environment
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Samples of raw sewage, primary effluent and secondary effluent from a properly working plant lose their labels. Their BOD values, in mg per litre, are P: 240, Q: 24 and R: 320. Which statements follow?

      I. P is the liquid that enters the aeration tank.

      II. The biological stage removes 90% of the BOD that it receives.

      III. The fall from R to P is mainly the work of methanogens.

      IV. An equal volume of Q would deplete a river's oxygen more than R would.
    options:
      - 'I and II only'
      - 'I, II and III only'
      - 'II and IV only'
      - 'I and III only'
    answer: 'A'
    solution: |-
      BOD falls at each stage, so R is raw sewage, P is primary effluent and Q is secondary effluent. The biological stage removes $216/240=90\%$ of what enters it.

      The first fall is due to filtration and settling, not methanogens. Q has the least organic matter, so it uses the least oxygen.
