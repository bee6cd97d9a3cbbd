name: Amines
class: 12
examUnits: [Organic compounds containing nitrogen]
streams: [JEE, NEET, MHTCET]
topics:
  - key: amine-reactions
    name: Preparation, basicity and tests
    remedy: |-
      Students use the gas-phase order of basicity in water and lose track of carbon atoms in preparations. In water, weigh solvation and crowding as well as induction, and check whether the lone pair is conjugated with a ring. Hofmann degradation removes one carbon, while reducing an amide or nitrile keeps them all.
  - key: diazonium
    name: Aryl amines and diazonium salts
    remedy: |-
      The usual mistake is to remove or replace the amino group before using its directing effect. Plan backwards from the product and decide which group must direct each substitution. Acetylate aniline when only one substituent is wanted, and keep diazonium salts at 273 to 278 K.
note: |-
  ### Preparation

  Nitro compounds, nitriles and amides can all be reduced to amines. **Hofmann degradation** of an amide gives a primary amine with one carbon fewer. The **Gabriel synthesis** gives pure primary alkyl amines but not aryl amines.

  ### Basicity

  Alkyl amines are stronger bases than ammonia. Aniline is weaker because its lone pair is delocalised into the ring. In water the order is secondary > primary > tertiary for methylamines, and secondary > tertiary > primary for ethylamines.

  ### Tests

  - **Carbylamine:** only primary amines give the foul-smelling isocyanide.
  - **Hinsberg:** the sulphonamide of a primary amine dissolves in alkali, that of a secondary amine does not, and a tertiary amine forms none.

  ### Aryl amines

  Aniline gives the tribromo compound with bromine water and fails in Friedel-Crafts reactions. Cold nitrous acid turns it into a **diazonium salt**, whose group can be replaced by halogen, CN, OH or H. The salt couples with phenols and aryl amines to give azo dyes.
formulas:
  - key: hofmann-bromamide-degradation
    name: Hofmann bromamide degradation
    expression: '$$\ce{RCONH2 ->[Br2][NaOH] RNH2}$$'
    note: 'One mole of amide uses one of bromine and four of alkali; the carbonyl carbon leaves as carbonate.'
  - key: reduction-of-a-nitrile
    name: Reduction of a nitrile
    expression: '$$\ce{RCN ->[LiAlH4] RCH2NH2}$$'
    note: 'The amine has one more carbon than the halide RX from which the nitrile was made.'
  - key: carbylamine-reaction
    name: Carbylamine reaction
    expression: '$$\ce{RNH2 ->[CHCl3][KOH] RNC}$$'
    note: 'On heating, for primary alkyl and aryl amines only.'
  - key: diazotisation
    name: Diazotisation
    expression: '$$\ce{ArNH2 ->[NaNO2][HCl] ArN2+}$$'
    note: 'At 273 to 278 K. Primary alkyl amines give nitrogen gas and alcohols instead.'
  - key: sandmeyer-reaction
    name: Sandmeyer reaction
    expression: '$$\ce{ArN2+ ->[CuX] ArX + N2}$$'
    note: 'X is Cl, Br or CN. Use $\ce{KI}$ for iodine, and $\ce{HBF4}$ with heat for fluorine.'
  - key: removal-of-the-diazonium-group
    name: Removal of the diazonium group
    expression: '$$\ce{ArN2+ ->[H3PO2][H2O] ArH + N2}$$'
    note: 'Ethanol also works. It lets an amino group direct a substitution and then be removed.'
questions:
  - key: foul-smell-test
    topic: amine-reactions
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which amine gives a foul-smelling isocyanide when warmed with chloroform and alcoholic $\ce{KOH}$?
    options:
      - 'N-Methylpropan-1-amine'
      - 'N,N-Dimethylethanamine'
      - '2-Methylpropan-2-amine'
      - 'N-Ethylethanamine'
    answer: 'C'
    solution: |-
      Only primary amines give the carbylamine reaction. $\ce{(CH3)3CNH2}$ is primary because its nitrogen is bonded to one carbon, even though that carbon is tertiary.
  - key: strongest-aromatic-base
    topic: amine-reactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which isomer of $\ce{C7H9N}$ is the strongest base in water?
    options:
      - 'Benzylamine'
      - '4-Methylaniline'
      - 'N-Methylaniline'
      - '2-Methylaniline'
    answer: 'A'
    solution: |-
      In benzylamine a $\ce{CH2}$ group separates nitrogen from the ring, so the lone pair is not delocalised. In the other three it is shared with the ring.
  - key: amide-with-bromine-and-alkali
    topic: amine-reactions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What forms when 3-methylbutanamide is heated with bromine and aqueous $\ce{NaOH}$?
    options:
      - '2-Methylpropan-1-amine'
      - 'Butan-2-amine'
      - '3-Methylbutan-1-amine'
      - '2-Methylpropan-2-amine'
    answer: 'A'
    solution: |-
      Hofmann degradation removes the carbonyl carbon, and the $\ce{(CH3)2CHCH2}$ group moves intact to nitrogen. 3-Methylbutan-1-amine would come from reduction with $\ce{LiAlH4}$.
  - key: warm-diazonium-solution
    topic: diazonium
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      4-Methylaniline is treated with $\ce{NaNO2}$ and dilute $\ce{H2SO4}$ at 275 K, and the aqueous solution is then warmed. What is the main organic product?
    options:
      - 'Benzyl alcohol'
      - 'Toluene'
      - '4-Nitrotoluene'
      - '4-Methylphenol'
    answer: 'D'
    solution: |-
      The diazonium ion loses nitrogen on warming, and water supplies an $\ce{OH}$ group in its place. Toluene would need a reducing agent such as $\ce{H3PO2}$.
  - key: hinsberg-isomer-count
    topic: amine-reactions
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      How many structural isomers of $\ce{C5H13N}$ react with benzenesulphonyl chloride to give a sulphonamide that has no N-H bond and is insoluble in alkali? Do not count stereoisomers.
    answer: '6'
    solution: |-
      These are the secondary amines. Methyl can be paired with any of four butyl groups, and ethyl with either of two propyl groups, making 6.
  - key: aniline-ring-reactions
    topic: diazonium
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      Which statements about aniline are correct? Select all that apply.
    options:
      - 'It can be made from chlorobenzene by the Gabriel synthesis'
      - 'Nitration in concentrated acid gives a large share of the meta product'
      - 'Acetylation makes the ring less reactive towards bromine'
      - 'Chloromethane with $\ce{AlCl3}$ gives a good yield of 4-methylaniline'
    answer: 'B, C'
    solution: |-
      Strong acid forms the anilinium ion, which leads to much meta product. An acetyl group draws the lone pair away from the ring. $\ce{AlCl3}$ binds to nitrogen and deactivates the ring, and phthalimide cannot displace chloride from chlorobenzene.
  - key: chiral-amine-from-nitrogen
    topic: amine-reactions
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      0.365 g of a saturated open-chain monoamine gives 112 mL of nitrogen with nitrous acid, measured where the molar volume is 22.4 L. The amine is chiral. Which amide gives it on Hofmann degradation? (H = 1, C = 12, N = 14)
    options:
      - '2-Methylpropanamide'
      - '2-Methylbutanamide'
      - '2-Methylpentanamide'
      - '3-Methylbutanamide'
    answer: 'B'
    solution: |-
      A primary amine gives one $\ce{N2}$ per molecule, so 0.365 g is 0.0050 mol and the molar mass is 73: $\ce{C4H9NH2}$. The chiral isomer is butan-2-amine. Putting $\ce{CONH2}$ in place of $\ce{NH2}$ gives 2-methylbutanamide.
  - key: multistep-from-toluidine
    topic: diazonium
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      4-Methylaniline is treated in turn with:

      I. ethanoic anhydride

      II. one equivalent of bromine in ethanoic acid

      III. hot aqueous alkali

      IV. cold $\ce{NaNO2}$ and $\ce{HCl}$, then $\ce{H3PO2}$

      V. hot alkaline $\ce{KMnO4}$, then acid

      VI. ammonia and strong heat, then bromine and $\ce{NaOH}$

      What is the final product?
    options:
      - '3-Bromobenzylamine'
      - '3,5-Dibromoaniline'
      - '2-Bromoaniline'
      - '3-Bromoaniline'
    answer: 'D'
    solution: |-
      The acetamido group directs more strongly than methyl, so bromine enters ortho to it and meta to methyl. Hydrolysis and deamination give 3-bromotoluene. Oxidation gives 3-bromobenzoic acid, and Hofmann degradation of its amide gives 3-bromoaniline.
