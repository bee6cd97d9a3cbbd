name: Alcohols, Phenols and Ethers
class: 12
examUnits: [Organic compounds containing oxygen]
streams: [JEE, NEET, MHTCET]
topics:
  - key: alcohols
    name: Alcohols
    remedy: |-
      Students treat all hydration and oxidation reagents as alike. Classify the alcohol first, then check the reagent: PCC stops at the aldehyde, and hydroboration puts $\ce{OH}$ on the less substituted carbon. Whenever strong acid is used, draw the carbocation and look for a shift.
  - key: phenols
    name: Phenols
    remedy: |-
      A common mistake is to apply a substituent's resonance effect from the meta position. Draw the phenoxide ion: its charge reaches only the ortho and para carbons. For ring reactions, check the solvent and reagent, since bromine water substitutes at every free ortho and para position.
  - key: ethers
    name: Ethers
    remedy: |-
      Students choose a tertiary or aryl halide for the Williamson synthesis, or break the wrong bond with $\ce{HI}$. Take the bulky or aryl group from the alkoxide and the primary group from the halide. In cleavage, iodide takes the smaller alkyl group unless the other forms a stable cation, and the aryl-oxygen bond survives.
note: |-
  ### Alcohols

  Hydrogen bonding raises their boiling points. Acid hydration of an alkene follows Markovnikov's rule; **hydroboration-oxidation** gives the opposite alcohol without rearrangement. Grignard reagents give primary alcohols with methanal, secondary with other aldehydes and tertiary with ketones.

  Tertiary alcohols react fastest with the **Lucas reagent** and dehydrate most easily. Copper at 573 K turns primary, secondary and tertiary alcohols into aldehydes, ketones and alkenes respectively.

  ### Phenols

  Phenol dissolves in $\ce{NaOH}$ but does not release gas from $\ce{NaHCO3}$. Electron-withdrawing groups, especially ortho and para, increase its acidity.

  - Chloroform and alkali give salicylaldehyde (**Reimer-Tiemann**).
  - Carbon dioxide and alkali give salicylic acid (**Kolbe**).
  - Bromine water gives 2,4,6-tribromophenol; bromine in cold $\ce{CS2}$ gives mainly 4-bromophenol.
  - Zinc dust gives benzene.

  ### Ethers

  The Williamson synthesis works best with a primary halide. With $\ce{HI}$, an alkyl aryl ether gives a phenol and an alkyl iodide.
formulas:
  - key: hydroboration-oxidation
    name: Hydroboration-oxidation
    expression: '$$\ce{RCH=CH2 -> RCH2CH2OH}$$'
    note: 'With diborane, then alkaline $\ce{H2O2}$. No carbocation forms, so there is no rearrangement.'
  - key: controlled-oxidation
    name: Controlled oxidation
    expression: '$$\ce{RCH2OH ->[PCC] RCHO}$$'
    note: 'Pyridinium chlorochromate stops at the aldehyde and leaves carbon-carbon double bonds alone.'
  - key: acidity-of-hydroxy-compounds
    name: Acidity of hydroxy compounds
    expression: '$$\ce{ArOH} > \ce{H2O} > \ce{C2H5OH}$$'
    note: 'Ar is an aryl group. The phenoxide ion is stabilised by resonance.'
  - key: reimer-tiemann-reaction
    name: Reimer-Tiemann reaction
    expression: '$$\ce{C6H5OH -> HOC6H4CHO}$$'
    note: 'With $\ce{CHCl3}$ and aqueous $\ce{NaOH}$, then acid. Dichlorocarbene attacks mainly the ortho position.'
  - key: kolbes-reaction
    name: Kolbe's reaction
    expression: '$$\ce{C6H5ONa -> HOC6H4COOH}$$'
    note: 'With $\ce{CO2}$ under pressure, then acid; the main product is salicylic acid.'
  - key: williamson-synthesis
    name: Williamson synthesis
    expression: '$$\ce{RONa + R''X -> ROR'' + NaX}$$'
    note: 'The halide should be methyl or primary; a tertiary halide undergoes elimination.'
questions:
  - key: lucas-reagent-speed
    topic: alcohols
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which alcohol gives turbidity at once with the Lucas reagent at room temperature?
    options:
      - '4-Methylpentan-2-ol'
      - 'Hexan-1-ol'
      - '2-Methylpentan-1-ol'
      - '2-Methylpentan-2-ol'
    answer: 'D'
    solution: |-
      The tertiary alcohol forms a carbocation readily and gives the insoluble chloride at once. A secondary alcohol takes minutes, and primary ones do not react in the cold.
  - key: hydroboration-product
    topic: alcohols
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      3-Methylbut-1-ene is treated with diborane and then alkaline hydrogen peroxide. What is the major product?
    options:
      - '3-Methylbutan-2-ol'
      - '2-Methylbutan-2-ol'
      - '3-Methylbutan-1-ol'
      - '2-Methylbutan-1-ol'
    answer: 'C'
    solution: |-
      Boron adds to the terminal carbon and is replaced by $\ce{OH}$ without rearrangement. 2-Methylbutan-2-ol would come from acid hydration with a hydride shift.
  - key: choose-williamson-partners
    topic: ethers
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which pair gives the best yield of $\ce{(CH3)3COCH2C6H5}$?
    options:
      - '$\ce{(CH3)3CCH2Br}$ and $\ce{C6H5ONa}$'
      - '$\ce{(CH3)3CCH2ONa}$ and $\ce{C6H5Br}$'
      - '$\ce{(CH3)3CONa}$ and $\ce{C6H5CH2Br}$'
      - '$\ce{(CH3)3CBr}$ and $\ce{C6H5CH2ONa}$'
    answer: 'C'
    solution: |-
      Benzyl bromide is primary and cannot eliminate, so the alkoxide substitutes cleanly. The tertiary bromide with an alkoxide gives mainly 2-methylpropene.
  - key: substituted-phenol-acidity
    topic: phenols
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which compound is the strongest acid in water?
    options:
      - '3-Nitrophenol'
      - '4-Nitrophenol'
      - '4-Methoxyphenol'
      - '4-Chlorophenol'
    answer: 'B'
    solution: |-
      A para nitro group spreads the phenoxide charge by both resonance and induction. A meta nitro group or chlorine helps mainly by induction, and para methoxy donates electrons.
  - key: cleavage-of-two-ethers
    topic: ethers
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Ethoxybenzene and 2-ethoxy-2-methylpropane are each warmed with one equivalent of concentrated aqueous $\ce{HI}$. Which iodides form, respectively?
    options:
      - 'Iodobenzene and 2-iodo-2-methylpropane'
      - 'Iodoethane and 2-iodo-2-methylpropane'
      - 'Iodobenzene and iodoethane'
      - 'Iodoethane from both of the ethers'
    answer: 'B'
    solution: |-
      The aryl-oxygen bond does not break, so ethoxybenzene gives phenol and iodoethane. The second ether cleaves through the stable tertiary cation, giving the tertiary iodide and ethanol.
  - key: count-hydroxyl-groups
    topic: alcohols
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Complete acetylation of a polyhydric alcohol of molar mass 152 g/mol gives an ester of molar mass 362 g/mol. How many hydroxyl groups does the alcohol have? (H = 1, C = 12, O = 16)
    answer: '5'
    solution: |-
      Replacing H by $\ce{COCH3}$ adds 42 g/mol for each group, so there are $(362-152)/42 = 5$.
  - key: identify-aromatic-isomer
    topic: phenols
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      An aromatic compound $\ce{C8H10O}$ dissolves in aqueous $\ce{NaOH}$ but not in $\ce{NaHCO3}$. Bromine water rapidly replaces three of its ring hydrogens to give $\ce{C8H7Br3O}$. Which could it be?
    options:
      - '3,5-Dimethylphenol'
      - '3,4-Dimethylphenol'
      - '3-Methylanisole'
      - '2,6-Dimethylphenol'
    answer: 'A'
    solution: |-
      Its solubility shows that it is a phenol. Rapid tribromination needs both ortho positions and the para position to be free, which is true only of 3,5-dimethylphenol.
  - key: cyclic-alcohol-dehydration
    topic: alcohols
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      2,2-Dimethylcyclohexanone is reduced with $\ce{NaBH4}$. The product is heated with acid to give the most stable alkene that keeps a six-membered ring. Ozone followed by zinc and water turns this alkene into X. What does X give with excess $\ce{CH3MgBr}$ followed by water?
    options:
      - '2,6-Dimethylheptane-2,6-diol'
      - '3,3-Dimethyloctane-2,7-diol'
      - '2,3-Dimethyloctane-2,7-diol'
      - '2,7-Dimethyloctane-2,7-diol'
    answer: 'D'
    solution: |-
      Reduction gives 2,2-dimethylcyclohexanol. Its secondary cation undergoes a methyl shift and loses a proton to give 1,2-dimethylcyclohexene. Ozonolysis opens the ring to octane-2,7-dione, and each carbonyl then gains a methyl group. Missing the shift leads to 3,3-dimethyloctane-2,7-diol.
