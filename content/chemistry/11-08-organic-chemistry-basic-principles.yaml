name: 'Organic Chemistry: Basic Principles'
class: 11
examUnits: [Purification and characterisation of organic compounds, Some basic principles of organic chemistry]
streams: [JEE, NEET, MHTCET]
topics:
  - key: naming-isomerism
    name: Nomenclature and isomerism
    remedy: |-
      Students number the chain from the nearest branch, and count one isomer twice when it is drawn differently. Give the principal functional group the lowest number first, then multiple bonds, then substituents. Name every isomer you draw: two drawings with one name are one compound.
  - key: electronic-effects
    name: Electronic effects and intermediates
    remedy: |-
      Ranking intermediates only as primary, secondary or tertiary misses stronger effects. Check aromaticity first, then resonance, then hyperconjugation and induction. Electron donors stabilise cations and destabilise anions.
  - key: analysis
    name: Purification and analysis
    remedy: |-
      In Kjeldahl problems students forget that sulphuric acid gives two protons, and in Dumas problems they forget the aqueous tension. Work in millimoles of $\ce{H+}$ and subtract the water vapour pressure before using the gas law. Measure chromatography distances from the base line.
note: |-
  ### Naming

  Choose the longest chain containing the principal group. Priority runs acid > ester > amide > nitrile > aldehyde > ketone > alcohol > amine. List substituents alphabetically.

  ### Isomerism

  Structural isomers differ in connectivity. **Geometrical** isomerism needs two different groups on each carbon of a double bond. A carbon with four different groups is a **chiral centre**.

  ### Electronic effects

  - Induction acts through sigma bonds and fades with distance.
  - Resonance needs conjugation; structures with complete octets contribute most.
  - Hyperconjugation grows with the number of alpha hydrogens.

  Alkyl cations and radicals follow tertiary > secondary > primary in stability; carbanions follow the reverse.

  ### Purification and analysis

  Use fractional distillation for close boiling points, reduced pressure for liquids that decompose, and steam for volatile compounds that do not mix with water. Sodium fusion turns N, S and halogens into ions. **Kjeldahl's method** fails for nitro, azo and ring nitrogen; the Dumas method works for these too.
formulas:
  - key: degree-of-unsaturation
    name: Degree of unsaturation
    expression: '$$U = \frac{2C+2+N-H-X}{2}$$'
    note: 'Rings plus pi bonds, from the numbers of carbon, nitrogen, hydrogen and halogen atoms. Oxygen does not count.'
  - key: retardation-factor
    name: Retardation factor
    expression: '$$R_f = \frac{d_{\text{spot}}}{d_{\text{solvent}}}$$'
    note: 'Both distances are measured from the base line. Stronger adsorption gives a smaller value.'
  - key: carbon-by-combustion
    name: Carbon by combustion
    expression: '$$\%\,\mathrm C = \frac{12}{44}\cdot\frac{m_{\ce{CO2}}}{m}\times100$$'
    note: '$m$ is the mass of compound burnt. For hydrogen, use 2/18 of the mass of water.'
  - key: nitrogen-by-the-dumas-method
    name: Nitrogen by the Dumas method
    expression: '$$\%\,\mathrm N = \frac{28\,V}{22400\,m}\times100$$'
    note: '$V$ is the volume of dry nitrogen in mL at 273 K and 1 atm from $m$ grams of compound.'
  - key: nitrogen-by-the-kjeldahl-method
    name: Nitrogen by the Kjeldahl method
    expression: '$$\%\,\mathrm N = \frac{1.4\,n}{m}$$'
    note: '$n$ is the millimoles of $\ce{H+}$ neutralised by the ammonia from $m$ grams of compound.'
  - key: halogen-by-the-carius-method
    name: Halogen by the Carius method
    expression: '$$\%\,\mathrm X = \frac{A_{\mathrm X}}{M_{\mathrm{AgX}}}\cdot\frac{m_{\mathrm{AgX}}}{m}\times100$$'
    note: '$A$ is the atomic mass of the halogen, $M$ the molar mass of its silver salt and $m$ the sample mass.'
  - key: sulphur-as-barium-sulphate
    name: Sulphur as barium sulphate
    expression: '$$\%\,\mathrm S = \frac{32}{233}\cdot\frac{m_{\ce{BaSO4}}}{m}\times100$$'
    note: '$m$ is the mass of compound oxidised, and 233 g/mol is the molar mass of the precipitate.'
questions:
  - key: heat-sensitive-liquid
    topic: analysis
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A liquid mixes freely with water and decomposes below its normal boiling point. Which method best separates it from non-volatile impurities?
    options:
      - 'Fractional distillation'
      - 'Steam distillation'
      - 'Vacuum distillation'
      - 'Simple distillation'
    answer: 'C'
    solution: |-
      Under reduced pressure the liquid boils at a lower temperature, before it decomposes. Steam distillation needs a liquid that does not mix with water.
  - key: name-hydroxy-ketone
    topic: naming-isomerism
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What is the IUPAC name of $\ce{HOCH2CH(CH3)CH2COCH3}$?
    options:
      - '5-Hydroxy-4-methylpentan-2-one'
      - '2-Methyl-4-oxopentan-1-ol'
      - '1-Hydroxy-2-methylpentan-4-one'
      - '5-Hydroxy-3-methylpentan-2-one'
    answer: 'A'
    solution: |-
      The ketone outranks the alcohol and takes the lowest number, 2. The methyl group is then on C-4 and the hydroxy group on C-5.
  - key: count-alpha-hydrogens
    topic: electronic-effects
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      How many hydrogen atoms can take part in hyperconjugation in a carbocation whose positive carbon carries a methyl, an ethyl and an isopropyl group?
    options:
      - '6'
      - '15'
      - '3'
      - '9'
    answer: 'A'
    solution: |-
      Only hydrogens on carbons joined directly to the positive carbon count: three from methyl, two from ethyl and one from isopropyl.
  - key: read-silica-plate
    topic: analysis
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The figure shows a developed silica plate, with heights measured from its lower edge. What is the $R_f$ value of the more strongly adsorbed compound?

      ![Chromatography plate with the base line at 1 cm, spot P at 3 cm, spot Q at 7 cm and the solvent front at 9 cm](../figures/chemistry-chromatography-plate.svg)
    options:
      - '0.78'
      - '0.75'
      - '0.33'
      - '0.25'
    answer: 'D'
    solution: |-
      The more strongly adsorbed compound, P, moves less. From the base line, $R_f = (3-1)/(9-1) = 0.25$. Measuring from the edge gives 0.33.
  - key: substituted-benzyl-cations
    topic: electronic-effects
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Four benzyl cations have different para substituents. Which order of substituents gives decreasing stability of the cation?
    options:
      - '$\ce{CH3}$ > $\ce{H}$ > $\ce{OCH3}$ > $\ce{NO2}$'
      - '$\ce{NO2}$ > $\ce{H}$ > $\ce{CH3}$ > $\ce{OCH3}$'
      - '$\ce{CH3}$ > $\ce{OCH3}$ > $\ce{H}$ > $\ce{NO2}$'
      - '$\ce{OCH3}$ > $\ce{CH3}$ > $\ce{H}$ > $\ce{NO2}$'
    answer: 'D'
    solution: |-
      A para methoxy group donates a lone pair by resonance, which outweighs its inductive withdrawal. Methyl donates less, by hyperconjugation. Nitro withdraws electrons and destabilises the cation.
  - key: kjeldahl-back-titration
    topic: analysis
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      The ammonia from 0.70 g of a compound in Kjeldahl's method is absorbed in 40 mL of 0.25 M $\ce{H2SO4}$. The unused acid needs 22 mL of 0.50 M $\ce{NaOH}$. Find the percentage of nitrogen, to the nearest integer. (N = 14)
    answer: '18'
    solution: |-
      The acid supplies $40\times0.25\times2 = 20$ mmol of $\ce{H+}$, of which 11 mmol is unused. So there is 9 mmol, or 0.126 g, of nitrogen: 18% of 0.70 g.
  - key: resonance-and-stability
    topic: electronic-effects
    type: multi
    difficulty: 4
    mode: standard
    stem: |-
      In which pairs is the first species more stable than the second? Select all that apply.
    options:
      - '$\ce{CH3OCH2+}$ and $\ce{CH3CH2CH2+}$'
      - 'Cyclopentadienyl anion and allyl anion'
      - 'Phenyl cation and benzyl cation'
      - 'Ethyl anion and ethynyl anion'
    answer: 'A, B'
    solution: |-
      An oxygen lone pair completes the octet of the cationic carbon in $\ce{CH3OCH2+}$. The cyclopentadienyl anion is aromatic, with six pi electrons. The empty orbital of the phenyl cation cannot overlap the ring's pi system, whereas that of benzyl can. A negative charge is more stable on an $sp$ carbon than on an $sp^3$ carbon.
  - key: count-conjugated-ketones
    topic: naming-isomerism
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      How many open-chain ketones of formula $\ce{C6H10O}$ have a carbon-carbon double bond conjugated with the carbonyl group? Count stereoisomers separately.
    options:
      - '18'
      - '8'
      - '11'
      - '9'
    answer: 'C'
    solution: |-
      The carbonyl carbon carries an alkyl group and an alkenyl group that is joined through a doubly bonded carbon.

      Methyl pairs with but-1-en-1-yl (two geometrical isomers), but-2-en-2-yl (two), but-1-en-2-yl or 2-methylprop-1-en-1-yl, making 6.

      Ethyl pairs with prop-1-en-1-yl (two) or prop-1-en-2-yl, making 3.

      Propyl and isopropyl each pair with ethenyl, making 2.

      None has a chiral centre, so the total is 11. Ignoring geometrical isomers gives 8.
