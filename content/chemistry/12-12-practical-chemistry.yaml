name: Practical Chemistry
class: 12
examUnits: [Principles related to practical chemistry]
streams: [JEE, NEET, MHTCET]
topics:
  - key: salt-analysis
    name: Salt analysis
    remedy: |-
      Students memorise colours without the conditions that separate the groups. Learn each group reagent with its reason: acid keeps the sulphide concentration low, and ammonium chloride keeps hydroxide low. Use every observation in a question to rule ions out before choosing a salt.
  - key: titrations
    name: Titrations and measurements
    remedy: |-
      Error questions go wrong when students guess the direction of the effect. Ask first whether the mistake changes the moles in the flask or the concentration in the burette, then follow it through the calculation. Choose an indicator whose range includes the pH at equivalence.
  - key: organic-tests
    name: Organic tests and preparations
    remedy: |-
      A single positive test is often taken as proof of one compound. Write what each positive and negative result says about the functional groups, and keep only structures that fit them all. In Lassaigne's test, remove cyanide and sulphide before testing for halogens.
note: |-
  ### Cation groups

  - I, dilute $\ce{HCl}$: lead.
  - II, $\ce{H2S}$ in acid: copper, lead and arsenic.
  - III, ammonia with $\ce{NH4Cl}$: iron(III) and aluminium.
  - IV, $\ce{H2S}$ in ammonia: zinc, manganese, nickel and cobalt.
  - V, ammonium carbonate: barium, strontium and calcium.
  - VI, phosphate: magnesium.

  Test for ammonium separately, with alkali and Nessler's reagent.

  ### Anions

  Dilute acid releases gases from carbonate, sulphide, sulphite and nitrite. Nitrate gives the **brown ring** and chloride the **chromyl chloride** test. Barium sulphate is insoluble in acids.

  ### Titrations

  Rinse the burette and pipette with their own solutions, but the flask with water only. Use phenolphthalein for a weak acid with a strong base, and methyl orange for a weak base with a strong acid. Acidify permanganate titrations with dilute sulphuric acid; warm oxalic acid, but not Mohr's salt.

  ### Organic tests

  Phenols colour neutral $\ce{FeCl3}$, carboxylic acids effervesce with $\ce{NaHCO3}$, aldehydes and ketones precipitate with 2,4-DNP, and primary aryl amines give azo dyes.
formulas:
  - key: mohrs-salt
    name: Mohr's salt
    expression: '$$\ce{FeSO4.(NH4)2SO4.6H2O}$$'
    note: 'A double salt of molar mass 392 g/mol that gives one electron per formula unit. Dilute acid prevents its hydrolysis.'
  - key: potash-alum
    name: Potash alum
    expression: '$$\ce{KAl(SO4)2.12H2O}$$'
    note: 'Crystallised from equimolar potassium sulphate and aluminium sulphate with a little sulphuric acid.'
  - key: brown-ring-complex
    name: Brown ring complex
    expression: '$$\ce{[Fe(H2O)5(NO)]^2+}$$'
    note: 'Forms where concentrated sulphuric acid meets a solution of a nitrate and fresh iron(II) sulphate.'
  - key: prussian-blue
    name: Prussian blue
    expression: '$$\ce{Fe4[Fe(CN)6]3}$$'
    note: 'Confirms iron(III) in salt analysis and nitrogen in Lassaigne''s test.'
  - key: permanganate-against-oxalic-acid
    name: Permanganate against oxalic acid
    expression: '$$5\,C_1V_1 = 2\,C_2V_2$$'
    note: '$C$ is molarity and $V$ volume, with 1 for permanganate and 2 for oxalic acid, in warm dilute sulphuric acid.'
  - key: enthalpy-by-calorimetry
    name: Enthalpy by calorimetry
    expression: '$$\Delta H = -\frac{(mc + C)\,\Delta T}{n}$$'
    note: '$m$ and $c$ are the mass and specific heat of the solution, $C$ the heat capacity of the calorimeter and $n$ the moles reacting.'
questions:
  - key: flame-colour
    topic: salt-analysis
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A salt moistened with concentrated $\ce{HCl}$ gives an apple-green flame. Which cation is present?
    options:
      - '$\ce{Sr^2+}$'
      - '$\ce{Ba^2+}$'
      - '$\ce{Mg^2+}$'
      - '$\ce{Ca^2+}$'
    answer: 'B'
    solution: |-
      Barium gives apple green, calcium brick red and strontium crimson. Magnesium salts do not colour the flame.
  - key: ammonium-chloride-in-group-three
    topic: salt-analysis
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A student forgets to add $\ce{NH4Cl}$ before aqueous ammonia when testing for group III cations. What is the likely result?
    options:
      - 'Aluminium dissolves as an ammine complex'
      - 'Iron(III) is reduced to soluble iron(II)'
      - 'Iron(III) hydroxide fails to precipitate at all'
      - 'Hydroxides of later groups also precipitate'
    answer: 'D'
    solution: |-
      Ammonium ions suppress the ionisation of ammonia. Without them the hydroxide concentration is high enough to precipitate more soluble hydroxides, such as those of manganese and magnesium.
  - key: three-functional-group-tests
    topic: organic-tests
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A compound gives a violet colour with neutral $\ce{FeCl3}$ and an orange precipitate with 2,4-DNP, but no gas with $\ce{NaHCO3}$. Which could it be?
    options:
      - '2-Methoxybenzaldehyde'
      - '2-Hydroxybenzyl alcohol'
      - '2-Hydroxybenzoic acid'
      - '2-Hydroxybenzaldehyde'
    answer: 'D'
    solution: |-
      The violet colour shows a phenol and the precipitate an aldehyde or ketone. The absence of gas rules out a carboxylic acid. Only 2-hydroxybenzaldehyde fits all three.
  - key: source-of-high-titre
    topic: titrations
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Oxalic acid is pipetted into a flask and titrated with $\ce{NaOH}$ from a burette. Which action makes the titre too large?
    options:
      - 'Leaving rinse water in the burette before filling it'
      - 'Washing down the flask walls with distilled water'
      - 'Leaving rinse water in the flask before pipetting'
      - 'Leaving rinse water in the pipette before filling it'
    answer: 'A'
    solution: |-
      Water in the burette dilutes the alkali, so more is needed. Water in the pipette reduces the acid delivered and lowers the titre. Water in the flask does not change the moles of acid.
  - key: sodium-fusion-colour
    topic: organic-tests
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A compound is fused with a limited amount of sodium. Its acidified extract turns blood red with iron(III) ions. Which could the compound be?
    options:
      - '4-Nitrobenzoic acid'
      - '4-Methylbenzenesulphonic acid'
      - '4-Aminobenzenesulphonic acid'
      - '4-Chlorobenzamide'
    answer: 'C'
    solution: |-
      The colour comes from thiocyanate, which forms only when carbon, nitrogen and sulphur are all present. Only the aminosulphonic acid has all three.
  - key: standardise-permanganate
    topic: titrations
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      4.90 g of Mohr's salt (392 g/mol) is dissolved in dilute sulphuric acid and made up to 250 mL. A 20.0 mL portion needs 12.5 mL of $\ce{KMnO4}$ solution. Find the concentration of the permanganate in mmol/L.
    answer: '16'
    solution: |-
      The iron(II) solution is 0.0500 M, so the portion holds 1.00 mmol. This reduces 0.200 mmol of permanganate, and $0.200/0.0125 = 16$ mmol/L.
  - key: identify-three-cations
    topic: salt-analysis
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A solution of three cations gives no precipitate with dilute $\ce{HCl}$. Passing $\ce{H2S}$ into the acidic solution gives a black precipitate. The boiled filtrate gives a white gelatinous precipitate with $\ce{NH4Cl}$ and excess ammonia. The filtrate from that gives a white precipitate with $\ce{H2S}$. Which are the cations?
    options:
      - '$\ce{Cu^2+}$, $\ce{Al^3+}$, $\ce{Mn^2+}$'
      - '$\ce{Cu^2+}$, $\ce{Al^3+}$, $\ce{Zn^2+}$'
      - '$\ce{Cu^2+}$, $\ce{Zn^2+}$, $\ce{Mg^2+}$'
      - '$\ce{Ni^2+}$, $\ce{Al^3+}$, $\ce{Zn^2+}$'
    answer: 'B'
    solution: |-
      Black $\ce{CuS}$ precipitates in acid, whereas black $\ce{NiS}$ needs an alkaline solution. The gelatinous solid is $\ce{Al(OH)3}$; zinc stays dissolved as its ammine complex and then gives white $\ce{ZnS}$. $\ce{MnS}$ would be buff.
  - key: calorimeter-with-calibration
    topic: titrations
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A calorimeter holds 50 g of water at $25.0\,^\circ\mathrm C$. Adding 50 g of water at $49.0\,^\circ\mathrm C$ brings it to $35.0\,^\circ\mathrm C$. In the same calorimeter, emptied and cooled, 40 mL of 0.75 M $\ce{H2SO4}$ and 60 mL of 0.75 M $\ce{NaOH}$ are mixed, and the temperature rises by 5.0 K. What is the enthalpy of neutralisation per mole of water? Take 1.0 g/mL and $4.2\,\mathrm{J\,g^{-1}\,K^{-1}}$ for all the liquids.
    options:
      - '$-56.0$ kJ'
      - '$-42.0$ kJ'
      - '$-46.7$ kJ'
      - '$-84.0$ kJ'
    answer: 'A'
    solution: |-
      The warm water loses $210\times14 = 2940$ J and the cold water gains 2100 J, so the calorimeter takes 84 J/K.

      Neutralisation releases $(420+84)\times5.0 = 2520$ J. There are 60 mmol of $\ce{H+}$ but only 45 mmol of $\ce{OH-}$, so $\Delta H = -2520/0.045$ J, or $-56.0$ kJ, per mole. Ignoring the calorimeter gives $-46.7$ kJ.
