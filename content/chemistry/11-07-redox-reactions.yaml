name: Redox Reactions
class: 11
examUnits: [Redox reactions and electrochemistry]
streams: [JEE, NEET, MHTCET]
topics:
  - key: oxidation-numbers
    name: Oxidation numbers and reaction types
    remedy: |-
      Taking oxygen as $-2$ everywhere gives impossible answers for peroxides. If your result exceeds the number of valence electrons, or is a fraction, draw the structure and assign each bond to the more electronegative atom. Remember that the oxidising agent is the species that is reduced.
  - key: balancing
    name: Balancing and redox titrations
    remedy: |-
      Students balance atoms but not charge, or use five electrons for permanganate in every medium. Write each half reaction for the stated medium and count electrons per formula unit, including every part that is oxidised. Then set electrons lost equal to electrons gained.
note: |-
  ### Oxidation numbers

  **Oxidation** is loss of electrons and raises the oxidation number. Free elements are 0, and combined fluorine is always $-1$. Hydrogen is $+1$ except in metal hydrides. Oxygen is $-2$ except in peroxides ($-1$), superoxides ($-\frac12$) and its fluorides. A fractional value is an average over unlike atoms.

  ### Types of reaction

  Redox changes include combination, decomposition, displacement and **disproportionation**, in which one element in an intermediate state is both oxidised and reduced. An element in its highest state cannot be oxidised further.

  ### Balancing a half reaction

  - Balance atoms other than O and H.
  - Balance O with water and H with $\ce{H+}$.
  - Balance charge with electrons.
  - In alkali, add $\ce{OH-}$ to both sides to remove $\ce{H+}$.

  Scale the two halves until the electrons cancel.

  ### Titrations

  Permanganate takes five electrons in acid and three in neutral or faintly alkaline solution, and is its own indicator. Dichromate takes six. Liberated iodine is titrated with thiosulphate, using starch.
formulas:
  - key: sum-of-oxidation-numbers
    name: Sum of oxidation numbers
    expression: '$$\sum n_ix_i = q$$'
    note: 'A species of charge $q$ has $n_i$ atoms of oxidation number $x_i$.'
  - key: permanganate-in-acid
    name: Permanganate in acid
    expression: '$$\ce{MnO4- ->[5e^-] Mn^2+}$$'
    note: 'Manganese falls from +7 to +2. Each ion uses eight $\ce{H+}$ and forms four water molecules.'
  - key: permanganate-in-neutral-solution
    name: Permanganate in neutral solution
    expression: '$$\ce{MnO4- ->[3e^-] MnO2}$$'
    note: 'Manganese falls from +7 to +4 in neutral or faintly alkaline solution.'
  - key: dichromate-in-acid
    name: Dichromate in acid
    expression: '$$\ce{Cr2O7^2- ->[6e^-] 2Cr^3+}$$'
    note: 'Both chromium atoms fall from +6 to +3, using fourteen $\ce{H+}$ and forming seven water molecules.'
  - key: equivalent-mass
    name: Equivalent mass
    expression: '$$E = \frac Mn$$'
    note: '$M$ is molar mass and $n$ the electrons lost or gained per formula unit in that reaction.'
  - key: redox-titration
    name: Redox titration
    expression: '$$n_1C_1V_1 = n_2C_2V_2$$'
    note: 'At equivalence; $n$ is electrons per formula unit, $C$ molarity and $V$ volume, for oxidant and reductant.'
questions:
  - key: phosphorus-in-pyrophosphate
    topic: oxidation-numbers
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the oxidation number of phosphorus in $\ce{Mg2P2O7}$?
    options:
      - '$+7$'
      - '$+3$'
      - '$+5$'
      - '$+6$'
    answer: 'C'
    solution: |-
      $2(+2)+2x+7(-2) = 0$ gives $x = +5$. Leaving out magnesium gives $+7$.
  - key: classify-redox-reaction
    topic: oxidation-numbers
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which change is a disproportionation?
    options:
      - '$\ce{KClO3}$ on heating gives $\ce{KCl}$ and $\ce{O2}$'
      - '$\ce{CrO4^2-}$ in acid gives $\ce{Cr2O7^2-}$ and $\ce{H2O}$'
      - '$\ce{NH4NO2}$ on heating gives $\ce{N2}$ and $\ce{H2O}$'
      - '$\ce{Br2}$ in hot alkali gives $\ce{Br-}$ and $\ce{BrO3-}$'
    answer: 'D'
    solution: |-
      Bromine goes from 0 to both $-1$ and $+5$. In the chlorate two different elements change; in ammonium nitrite two states of nitrogen merge into one; chromium stays at $+6$.
  - key: hydride-and-water
    topic: oxidation-numbers
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Calcium hydride reacts with water to give $\ce{Ca(OH)2}$ and $\ce{H2}$. What is oxidised?
    options:
      - 'Oxygen of $\ce{H2O}$'
      - 'Hydrogen of $\ce{CaH2}$'
      - 'Calcium of $\ce{CaH2}$'
      - 'Hydrogen of $\ce{H2O}$'
    answer: 'B'
    solution: |-
      Hydride hydrogen rises from $-1$ to 0 and is oxidised. Hydrogen from water falls from $+1$ to 0, while calcium and oxygen do not change.
  - key: nitrate-half-reaction
    topic: balancing
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      How many moles of electrons are needed to make one mole of $\ce{N2O}$ from nitrate ions in acid?
    answer: '8'
    solution: |-
      Each nitrogen falls from $+5$ to $+1$ and takes four electrons. One mole of $\ce{N2O}$ has two moles of nitrogen, so eight moles of electrons are needed.
  - key: peroxodisulphate-oxygens
    topic: oxidation-numbers
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In $\ce{K2S2O8}$, what is the oxidation number of sulphur, and how many oxygen atoms per formula unit have oxidation number $-1$?
    options:
      - '$+6$ and two'
      - '$+6$ and four'
      - '$+7$ and none'
      - '$+5$ and four'
    answer: 'A'
    solution: |-
      Sulphur cannot exceed $+6$. The ion has one O-O link, so two oxygen atoms are $-1$ and six are $-2$. Check: $2+12-2-12 = 0$.
  - key: iodide-in-faint-alkali
    topic: balancing
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      What volume of 0.050 M $\ce{KMnO4}$ exactly oxidises 15 mL of 0.10 M $\ce{KI}$ in faintly alkaline solution?
    options:
      - '6 mL'
      - '10 mL'
      - '36 mL'
      - '60 mL'
    answer: 'D'
    solution: |-
      In this medium iodide becomes iodate (six electrons) and permanganate becomes $\ce{MnO2}$ (three). So 1.5 mmol of iodide needs 3.0 mmol, or 60 mL. The answer 6 mL applies in acid, where iodine forms.
  - key: iron-oxalate-mixture
    topic: balancing
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A solution contains 3 mmol of $\ce{FeC2O4}$, 2 mmol of $\ce{Fe2(C2O4)3}$ and 4 mmol of $\ce{FeSO4}$ in dilute sulphuric acid. How much $\ce{KMnO4}$ is needed to oxidise it completely?
    options:
      - '2.6 mmol'
      - '5.0 mmol'
      - '5.8 mmol'
      - '4.4 mmol'
    answer: 'B'
    solution: |-
      Each $\ce{Fe^2+}$ gives one electron and each oxalate two; $\ce{Fe^3+}$ gives none. The total is $3\times3+2\times6+4 = 25$ mmol of electrons, taken by $25/5 = 5.0$ mmol of permanganate.
  - key: mixed-oxidants-iodometry
    topic: balancing
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A 0.904 g mixture of $\ce{KMnO4}$ (158 g/mol) and $\ce{K2Cr2O7}$ (294 g/mol) is treated with excess acidified $\ce{KI}$, and the solution is made up to 250 mL. A 25.0 mL portion needs 22.0 mL of 0.100 M sodium thiosulphate. What is the mass percentage of $\ce{KMnO4}$ in the mixture?
    options:
      - '45%'
      - '65%'
      - '35%'
      - '50%'
    answer: 'C'
    solution: |-
      Each thiosulphate ion gives one electron, so the whole mixture took $2.20\times10 = 22.0$ mmol of electrons. With $x$ mmol of permanganate and $y$ of dichromate, $5x+6y = 22$ and $158x+294y = 904$. So $x = y = 2$, and the percentage is $316/904\times100 = 35$. The mole percentage is 50.
