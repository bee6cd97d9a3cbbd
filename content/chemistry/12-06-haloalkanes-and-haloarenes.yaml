name: Haloalkanes and Haloarenes
class: 12
examUnits: [Organic compounds containing halogens]
streams: [JEE, NEET, MHTCET]
topics:
  - key: substitution
    name: Nucleophilic substitution
    remedy: |-
      Students use one reactivity order for both mechanisms. Decide the mechanism first: crowding controls $\mathrm{S_N2}$ and carbocation stability controls $\mathrm{S_N1}$. Aryl halides follow neither and need an electron-withdrawing group ortho or para to the halogen.
  - key: preparation-elimination
    name: Preparation, elimination and metals
    remedy: |-
      Marks are lost by skipping the conditions: aqueous $\ce{KOH}$ substitutes, while hot alcoholic $\ce{KOH}$ eliminates. Underline the solvent, light or catalyst before predicting a product. A Grignard reagent reacts with any O-H or N-H bond before anything else.
note: |-
  ### Preparation

  Thionyl chloride converts alcohols cleanly because its by-products are gases. The **Finkelstein** reaction gives iodides and the **Swarts** reaction fluorides. Halogen with light attacks an alkyl side chain; with iron(III) halide it attacks the ring.

  ### Substitution

  - $\mathrm{S_N2}$ is one step, with inversion. Rates follow methyl > primary > secondary > tertiary.
  - $\mathrm{S_N1}$ goes through a carbocation, with racemisation and possible rearrangement. It suits tertiary, allylic and benzylic halides in polar protic solvents.
  - In both, iodides react fastest and fluorides slowest.

  $\ce{KCN}$ gives a nitrile but $\ce{AgCN}$ an isocyanide. $\ce{KNO2}$ gives an alkyl nitrite but $\ce{AgNO2}$ a nitroalkane.

  ### Elimination

  Hot alcoholic $\ce{KOH}$ removes $\ce{HX}$ and gives mainly the more substituted alkene (**Zaitsev's rule**).

  ### Haloarenes

  Resonance gives the carbon-halogen bond partial double-bond character, so substitution is difficult. Nitro groups ortho or para to the halogen make it easier by stabilising the anionic intermediate.
formulas:
  - key: bimolecular-substitution
    name: Bimolecular substitution
    expression: '$$r = k[\ce{RX}][\ce{Nu-}]$$'
    note: 'The nucleophile Nu attacks from the side opposite the halogen X and inverts the carbon.'
  - key: unimolecular-substitution
    name: Unimolecular substitution
    expression: '$$r = k[\ce{RX}]$$'
    note: 'Ionisation of the halide is the slow step, so the nucleophile is absent from the rate law.'
  - key: finkelstein-reaction
    name: Finkelstein reaction
    expression: '$$\ce{RCl + NaI -> RI + NaCl}$$'
    note: 'In dry acetone, where sodium chloride or bromide precipitates and drives the change.'
  - key: swarts-reaction
    name: Swarts reaction
    expression: '$$\ce{RBr + AgF -> RF + AgBr}$$'
    note: 'On heating; $\ce{Hg2F2}$, $\ce{CoF2}$ and $\ce{SbF3}$ also work.'
  - key: grignard-reagent
    name: Grignard reagent
    expression: '$$\ce{RX + Mg -> RMgX}$$'
    note: 'In dry ether. Water, alcohols and amines convert the reagent into the hydrocarbon RH.'
  - key: dehydrohalogenation
    name: Dehydrohalogenation
    expression: '$$\ce{RCH2CH2X -> RCH=CH2}$$'
    note: 'With hot alcoholic $\ce{KOH}$, which removes HX. It needs a hydrogen on the beta carbon.'
questions:
  - key: halogen-exchange-reagent
    topic: preparation-elimination
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which reagent converts 1-chloropentane into 1-iodopentane?
    options:
      - '$\ce{HIO3}$ in cold water'
      - '$\ce{I2}$ in aqueous $\ce{NaOH}$'
      - '$\ce{NaI}$ in dry acetone'
      - '$\ce{I2}$ in bright sunlight'
    answer: 'C'
    solution: |-
      In the Finkelstein reaction iodide displaces chloride. Sodium chloride is insoluble in acetone, and its precipitation drives the reaction.
  - key: fastest-bimolecular-substrate
    topic: substitution
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which isomer of $\ce{C5H11Br}$ reacts fastest by the $\mathrm{S_N2}$ mechanism?
    options:
      - '2-Bromo-2-methylbutane'
      - '1-Bromopentane'
      - '1-Bromo-2,2-dimethylpropane'
      - '2-Bromopentane'
    answer: 'B'
    solution: |-
      The unbranched primary halide offers the least hindrance to attack from the back. 1-Bromo-2,2-dimethylpropane is primary too, but its bulky neighbouring group blocks the approach.
  - key: two-cyanide-reagents
    topic: substitution
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      1-Bromopropane is heated separately with alcoholic $\ce{KCN}$ and with $\ce{AgCN}$. What are the main products, respectively?
    options:
      - 'Butanenitrile and propyl isocyanide'
      - 'Propanenitrile and propyl isocyanide'
      - 'Butanenitrile in both reactions'
      - 'Propyl isocyanide and butanenitrile'
    answer: 'A'
    solution: |-
      Free cyanide from ionic $\ce{KCN}$ attacks through carbon, giving a four-carbon nitrile. In largely covalent $\ce{AgCN}$ only the nitrogen lone pair is available, so the isocyanide forms.
  - key: grignard-with-heavy-water
    topic: preparation-elimination
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      2-Bromobutane is treated with magnesium in dry ether and then with $\ce{D2O}$. What is the organic product?
    options:
      - '$\ce{CH3CD=CHCH3}$'
      - '$\ce{CH3CH(OD)CH2CH3}$'
      - '$\ce{CH2DCH2CH2CH3}$'
      - '$\ce{CH3CHDCH2CH3}$'
    answer: 'D'
    solution: |-
      The carbon bonded to magnesium is strongly basic and takes a deuteron from $\ce{D2O}$. Deuterium therefore ends up exactly where bromine was.
  - key: activated-aryl-chlorides
    topic: substitution
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Arrange these in decreasing order of reactivity towards substitution by hot aqueous $\ce{NaOH}$.

      P: chlorobenzene

      Q: 1-chloro-3-nitrobenzene

      R: 1-chloro-4-nitrobenzene

      S: 1-chloro-2,4-dinitrobenzene
    options:
      - 'S > R > Q > P'
      - 'P > Q > R > S'
      - 'S > R > P > Q'
      - 'S > Q > R > P'
    answer: 'A'
    solution: |-
      Ortho and para nitro groups stabilise the anionic intermediate by resonance, and two do more than one. A meta nitro group helps only by induction, but that is still better than none.
  - key: count-elimination-products
    topic: preparation-elimination
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      How many different alkenes, counting geometrical isomers separately, can form by beta elimination of $\ce{HBr}$ from 3-bromo-3-methylheptane?
    answer: '5'
    solution: |-
      Losing a hydrogen from C-2 gives 3-methylhept-2-ene and from C-4 gives 3-methylhept-3-ene; each has two geometrical isomers. Losing one from the methyl branch gives 2-ethylhex-1-ene, which has none. The total is 5.
  - key: alcohol-to-alkene-sequence
    topic: preparation-elimination
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      3,3-Dimethylbutan-2-ol is heated with concentrated $\ce{HBr}$. The major bromide is heated with alcoholic $\ce{KOH}$, and the major alkene is treated with ozone and then zinc and water. What is obtained?
    options:
      - 'Methanal and 3-methylbutan-2-one'
      - 'Methanal and 2,2-dimethylpropanal'
      - 'Ethanal and butanone'
      - 'Propanone as the only product'
    answer: 'D'
    solution: |-
      The secondary cation undergoes a methyl shift, giving 2-bromo-2,3-dimethylbutane. Zaitsev elimination gives 2,3-dimethylbut-2-ene, which splits into two propanone molecules. Missing the shift leads to methanal and 2,2-dimethylpropanal.
  - key: competing-mechanisms
    topic: substitution
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      One enantiomer of a bromide is hydrolysed by both mechanisms at once, with $k_1 = 3\times10^{-5}\,\mathrm{s^{-1}}$ for $\mathrm{S_N1}$ and $k_2 = 2\times10^{-4}\,\mathrm{L\,mol^{-1}\,s^{-1}}$ for $\mathrm{S_N2}$. Assume that the first racemises completely and the second inverts completely. What constant hydroxide concentration makes 90% of the alcohol molecules inverted?
    options:
      - '1.20 M'
      - '0.60 M'
      - '0.15 M'
      - '1.35 M'
    answer: 'B'
    solution: |-
      The 10% with retained configuration is half of the $\mathrm{S_N1}$ product, so 20% reacts that way and 80% by $\mathrm{S_N2}$. Thus $k_2[\ce{OH-}]/k_1 = 4$ and $[\ce{OH-}] = 0.60$ M. Crediting all inversion to $\mathrm{S_N2}$ gives 1.35 M.
