name: Respiration in Plants
class: 11
examUnits: [Plant physiology]
streams: [NEET, MHTCET]
topics:
  - key: glycolysis-and-fermentation
    name: Glycolysis and fermentation
    remedy: |-
      Students mix up gross and net ATP and forget that every step after the split happens twice. Write the account per glucose: two ATP used, four made and two NADH formed. Fermentation adds no ATP; it only regenerates NAD.
  - key: aerobic-respiration
    name: Aerobic respiration and respiratory quotient
    remedy: |-
      Errors come from counting per glucose when the question starts from pyruvate or acetyl CoA, and from inverting the respiratory quotient. Underline the starting molecule and tally each stage separately before converting to ATP. RQ is carbon dioxide released divided by oxygen used.
note: |-
  ### Glycolysis

  In the cytoplasm, one glucose becomes two pyruvate, with a net gain of **2 ATP and 2 NADH**. Without oxygen, fermentation reoxidises the NADH. Yeast makes ethanol and carbon dioxide, whereas muscle makes lactate alone.

  ### In the mitochondrion

  - Each pyruvate gives one acetyl CoA, one NADH and one $\ce{CO2}$ in the matrix.
  - Each turn of the **Krebs cycle** gives 3 NADH, one $\ce{FADH2}$, one GTP and two $\ce{CO2}$.
  - In the inner membrane, electrons pass from complex I or II through ubiquinone, complex III, cytochrome c and complex IV to oxygen.

  Taking 3 ATP per NADH and 2 per $\ce{FADH2}$, the theoretical yield is **38 ATP per glucose**.

  ### Other substrates

  The pathway is **amphibolic**, because its intermediates also serve in synthesis. The respiratory quotient is 1 for carbohydrate, about 0.9 for protein and about 0.7 for fat.
formulas:
  - key: yield-of-glycolysis
    name: Yield of glycolysis
    expression: 'One glucose gives two pyruvate, two NADH and a net two ATP.'
    note: 'Four ATP are made and two are used, all in the cytoplasm.'
  - key: fermentation
    name: Fermentation
    expression: 'Alcoholic fermentation releases carbon dioxide, but lactic acid fermentation does not.'
    note: 'Both release less than seven per cent of the energy in glucose.'
  - key: link-reaction
    name: Link reaction
    expression: 'Each pyruvate yields one acetyl CoA, one NADH and one carbon dioxide.'
    note: 'Pyruvate dehydrogenase catalyses this in the mitochondrial matrix.'
  - key: krebs-cycle
    name: Krebs cycle
    expression: 'One turn yields three NADH, one reduced FAD, one GTP and two carbon dioxide.'
    note: 'The cycle turns twice for each glucose.'
  - key: atp-equivalents
    name: ATP equivalents
    expression: 'Oxidation of NADH gives three ATP, and oxidation of reduced FAD gives two.'
    note: 'These are the NCERT values, which give 38 ATP per glucose.'
  - key: respiratory-quotient
    name: Respiratory quotient
    expression: 'RQ is the volume of carbon dioxide evolved divided by the volume of oxygen consumed.'
    note: 'It is 1 for carbohydrate, about 0.9 for protein and about 0.7 for fat.'
questions:
  - key: site-of-glycolysis
    topic: glycolysis-and-fermentation
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Where in a cell does glycolysis take place?
    options:
      - 'Cytoplasm'
      - 'Peroxisome'
      - 'Inner mitochondrial membrane'
      - 'Mitochondrial matrix'
    answer: 'A'
    solution: |-
      The enzymes of glycolysis are in the cytoplasm. Its product, pyruvate, enters the mitochondrial matrix for aerobic oxidation.
  - key: purpose-of-fermentation
    topic: glycolysis-and-fermentation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      How does converting pyruvate to ethanol help a yeast cell that has no oxygen?
    options:
      - 'It supplies acetyl CoA to the Krebs cycle'
      - 'It produces NADH for electron transport'
      - 'It makes two more ATP from each pyruvate'
      - 'It regenerates the NAD that glycolysis needs'
    answer: 'D'
    solution: |-
      Reducing acetaldehyde to ethanol oxidises NADH to $\ce{NAD+}$, so glycolysis can continue. The steps after pyruvate make no ATP.
  - key: germinating-seed-gases
    topic: aerobic-respiration
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Aerobically germinating seeds take up 40 mL of oxygen and release 28 mL of carbon dioxide. What are the respiratory quotient and the likely main substrate?
    options:
      - '1.4; fat'
      - '0.7; protein'
      - '1.4; organic acid'
      - '0.7; fat'
    answer: 'D'
    solution: |-
      $\mathrm{RQ}=28/40=0.7$, the value for fat. Protein gives about 0.9. Dividing oxygen by carbon dioxide gives the wrong value 1.4.
  - key: mobile-electron-carrier
    topic: aerobic-respiration
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Between which two components does cytochrome c carry electrons?
    options:
      - 'Complex I and complex III'
      - 'Complex II and complex III'
      - 'Complex IV and complex V'
      - 'Complex III and complex IV'
    answer: 'D'
    solution: |-
      Cytochrome c is a mobile protein on the outer face of the inner membrane that links complexes III and IV. Ubiquinone carries electrons from complexes I and II to III.
  - key: start-from-bisphosphate
    topic: glycolysis-and-fermentation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A cell extract converts one molecule of fructose 1,6-bisphosphate to pyruvate. What is the net gain of ATP by substrate-level phosphorylation?
    options:
      - '2'
      - '3'
      - '4'
      - '8'
    answer: 'C'
    solution: |-
      Both ATP-consuming steps come before fructose 1,6-bisphosphate. Each of the two trioses then yields 2 ATP, so the gain is 4. The familiar net value of 2 applies when starting from glucose.
  - key: amphibolic-pathway
    topic: aerobic-respiration
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** The respiratory pathway is described as amphibolic.

      **Reason:** Its intermediates are formed when substrates are broken down and are also withdrawn to build other molecules.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'A'
    solution: |-
      Amphibolic means serving both catabolism and anabolism. For example, acetyl CoA is formed when fatty acids are broken down and is withdrawn when they are made.
  - key: atp-from-pyruvate
    topic: aerobic-respiration
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Isolated mitochondria completely oxidise two molecules of pyruvate and one further molecule of acetyl CoA formed in the matrix. Taking 3 ATP per NADH, 2 per $\ce{FADH2}$ and 1 per GTP, how many ATP are formed?
    options:
      - '36'
      - '39'
      - '42'
      - '45'
    answer: 'C'
    solution: |-
      One acetyl CoA gives $3\times3+2+1=12$ ATP. A pyruvate gives one extra NADH in the link reaction, so it yields 15. The total is $2\times15+12=42$. Omitting the link reaction gives 36.
  - key: mixed-yeast-metabolism
    topic: glycolysis-and-fermentation
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A yeast culture uses only glucose, partly by complete aerobic respiration and partly by alcoholic fermentation. It consumes 12 mol of $\ce{O2}$ and releases 22 mol of $\ce{CO2}$. Taking net yields of 38 and 2 ATP per glucose for the two pathways, how much ATP does it gain?
    options:
      - '76 mol'
      - '86 mol'
      - '96 mol'
      - '98 mol'
    answer: 'B'
    solution: |-
      The 12 mol of oxygen oxidises 2 mol of glucose and releases 12 mol of carbon dioxide. The other 10 mol comes from fermenting 5 mol of glucose, at two per glucose. The gain is $2\times38+5\times2=86$ mol. Taking one carbon dioxide per fermented glucose gives 96 mol.
