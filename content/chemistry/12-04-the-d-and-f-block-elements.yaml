name: The d- and f-Block Elements
class: 12
examUnits: [d- and f-Block elements]
streams: [JEE, NEET, MHTCET]
topics:
  - key: transition-trends
    name: Trends in transition elements
    remedy: |-
      Students leave electrons in $4s$ when writing an ion and then miscount unpaired electrons. Remove $4s$ electrons first and draw the five $d$ orbitals. Explain an irregular trend by checking which side of the change has $d^0$, $d^5$, $d^{10}$ or a half-filled $t_{2g}$ set.
  - key: oxo-compounds
    name: Dichromate and permanganate
    remedy: |-
      The products depend on the medium, and a colour change is not always a redox change. Note whether the solution is acidic, neutral or alkaline before writing anything. Work out the metal's oxidation number on both sides: chromate and dichromate are both +6.
  - key: f-block
    name: Lanthanoids and actinoids
    remedy: |-
      Students assume that an ion with $f^0$, $f^7$ or $f^{14}$ is unreactive. In water lanthanoids tend to return to +3, so +4 ions are oxidants and +2 ions are reductants. For a +3 lanthanoid ion, the number of $4f$ electrons is $Z-57$.
note: |-
  ### Transition elements

  They have a partly filled $d$ subshell in the atom or a common ion, so Zn, Cd and Hg are not typical members. Variable oxidation states, colour, paramagnetism and catalysis follow from it. Manganese reaches +7. $\ce{Cr^2+}$ is reducing and $\ce{Mn^3+}$ oxidising, although both are $d^4$. Copper alone in the first series has a positive $\ce{M^2+/M}$ potential.

  ### Two oxidants

  - Chromite fused with sodium carbonate in air gives yellow chromate, which acid turns into orange **dichromate**.
  - $\ce{MnO2}$ fused with $\ce{KOH}$ in air gives green manganate, which disproportionates in acid to purple **permanganate** and $\ce{MnO2}$.

  Dichromate and permanganate are $d^0$ and owe their colour to charge transfer.

  ### The f-block

  Poor shielding by $4f$ electrons causes the **lanthanoid contraction**. It makes Zr and Hf nearly equal in size and lowers the basicity of the hydroxides from La to Lu. Actinoids show more oxidation states because $5f$, $6d$ and $7s$ are close in energy.
formulas:
  - key: configuration-of-the-d-block
    name: Configuration of the d-block
    expression: '$$(n-1)d^{1\text{-}10}\,ns^{1\text{-}2}$$'
    note: '$n$ is the period. Palladium, $4d^{10}5s^0$, is an exception.'
  - key: spin-only-magnetic-moment
    name: Spin-only magnetic moment
    expression: '$$\mu = \sqrt{n(n+2)}\,\mathrm{BM}$$'
    note: '$n$ is the number of unpaired electrons; it works best for first-series ions.'
  - key: chromate-and-dichromate
    name: Chromate and dichromate
    expression: '$$\ce{2CrO4^2- <=>[H+][OH-] Cr2O7^2-}$$'
    note: 'Yellow in alkali and orange in acid, with water as the other product. Chromium stays at +6.'
  - key: disproportionation-of-manganate
    name: Disproportionation of manganate
    expression: '$$3\,\mathrm{Mn^{VI}} \to 2\,\mathrm{Mn^{VII}} + \mathrm{Mn^{IV}}$$'
    note: 'In neutral or acidic solution, three $\ce{MnO4^2-}$ ions give two $\ce{MnO4-}$ and one $\ce{MnO2}$.'
  - key: heating-potassium-permanganate
    name: Heating potassium permanganate
    expression: '$$\begin{gathered}\ce{2KMnO4 ->}\\ \ce{K2MnO4 + MnO2 + O2}\end{gathered}$$'
    note: 'At 513 K. The green manganate is paramagnetic, with one unpaired electron.'
  - key: configuration-of-lanthanoid-ions
    name: Configuration of lanthanoid ions
    expression: '$$\mathrm{Ln^{3+}}: [\mathrm{Xe}]\,4f^{\,Z-57}$$'
    note: '$Z$ is the atomic number, from 57 for lanthanum to 71 for lutetium.'
questions:
  - key: colourless-aqueous-ion
    topic: transition-trends
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which ion is colourless in water? (Atomic numbers: Sc 21, Ti 22, V 23, Ni 28)
    options:
      - '$\ce{V^3+}$'
      - '$\ce{Ti^3+}$'
      - '$\ce{Sc^3+}$'
      - '$\ce{Ni^2+}$'
    answer: 'C'
    solution: |-
      $\ce{Sc^3+}$ has no $d$ electrons, so no transition between $d$ orbitals can absorb visible light.
  - key: ion-from-magnetic-moment
    topic: transition-trends
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which free ion has a spin-only magnetic moment of 3.87 BM? (Atomic numbers: Cr 24, Fe 26, Co 27, Ni 28)
    options:
      - '$\ce{Co^2+}$'
      - '$\ce{Ni^2+}$'
      - '$\ce{Cr^2+}$'
      - '$\ce{Fe^3+}$'
    answer: 'A'
    solution: |-
      A moment of $\sqrt{15} = 3.87$ BM means three unpaired electrons, as in $d^7$ $\ce{Co^2+}$. $\ce{Cr^2+}$ has four, $\ce{Fe^3+}$ five and $\ce{Ni^2+}$ two.
  - key: alkali-added-to-dichromate
    topic: oxo-compounds
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Excess $\ce{KOH}$ is added to aqueous $\ce{K2Cr2O7}$. What are the final colour and the oxidation state of chromium?
    options:
      - 'Yellow, +6'
      - 'Orange, +6'
      - 'Green, +3'
      - 'Yellow, +3'
    answer: 'A'
    solution: |-
      Alkali converts orange dichromate into yellow chromate, $\ce{CrO4^2-}$. This is an acid-base change, and chromium stays at +6.
  - key: niobium-and-tantalum
    topic: f-block
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Niobium and tantalum have almost the same atomic radius, although tantalum has one more shell. What is the main reason?
    options:
      - 'The $4f$ electrons shield the nucleus very well'
      - 'The $5f$ electrons shield the nucleus poorly'
      - 'Both atoms have a half-filled $d$ subshell'
      - 'The $4f$ electrons shield the nucleus poorly'
    answer: 'D'
    solution: |-
      The $4f$ subshell fills before tantalum. Its electrons shield poorly, and the resulting lanthanoid contraction cancels the expected increase in size.
  - key: lanthanoid-reductants
    topic: f-block
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which ion has a half-filled $4f$ subshell and acts as a reducing agent in water? (Atomic numbers: Eu 63, Gd 64, Tb 65, Yb 70)
    options:
      - '$\ce{Gd^3+}$'
      - '$\ce{Tb^4+}$'
      - '$\ce{Eu^2+}$'
      - '$\ce{Yb^2+}$'
    answer: 'C'
    solution: |-
      $\ce{Eu^2+}$ is $4f^7$ and gives up an electron to reach the usual +3 state. $\ce{Tb^4+}$ is $4f^7$ but oxidising, $\ce{Gd^3+}$ is already +3, and $\ce{Yb^2+}$ is reducing but $4f^{14}$.
  - key: permanganate-yield
    topic: oxo-compounds
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      26.1 g of $\ce{MnO2}$ is converted completely into potassium manganate, which is then made to disproportionate completely in acid. Find the mass of $\ce{KMnO4}$ formed, in grams, to one decimal place. (Molar masses: $\ce{MnO2}$ 87, $\ce{KMnO4}$ 158 g/mol)
    answer: '31.6'
    solution: |-
      0.30 mol of $\ce{MnO2}$ gives 0.30 mol of manganate. Three manganate ions give two of permanganate and one $\ce{MnO2}$, so 0.20 mol, or 31.6 g, forms.
  - key: first-series-comparisons
    topic: transition-trends
    type: multi
    difficulty: 4
    mode: standard
    stem: |-
      Which statements are correct? Select all that apply.
    options:
      - 'In water, $\ce{Mn^3+}$ is a stronger oxidant than $\ce{Fe^3+}$'
      - 'The enthalpy of atomisation of Mn exceeds that of Cr'
      - 'The third ionisation enthalpy of Mn exceeds that of Fe'
      - 'The second ionisation enthalpy of Cr exceeds that of Mn'
    answer: 'A, C, D'
    solution: |-
      $\ce{Mn^2+}$ and $\ce{Cr+}$ are both $d^5$, so removing another electron from either is unusually hard. $\ce{Mn^3+}$ reaches $d^5$ on reduction whereas $\ce{Fe^3+}$ loses it, so the former is the stronger oxidant. Manganese has weak metallic bonding and a lower enthalpy of atomisation than chromium.
  - key: chromium-reaction-chain
    topic: oxo-compounds
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An orange salt heated with $\ce{NaCl}$ and concentrated $\ce{H2SO4}$ gives a red vapour P. In aqueous $\ce{NaOH}$, P gives a yellow ion Q. Acidifying this and adding $\ce{H2O2}$ and ether gives a blue compound R. In aqueous acid with no peroxide left, R decomposes to $\ce{Cr^3+}$ and oxygen. What is the oxidation state of chromium in R, and how much $\ce{O2}$ does 4 mol of R release?
    options:
      - '+10 and 7 mol'
      - '+6 and 4 mol'
      - '+6 and 10 mol'
      - '+6 and 7 mol'
    answer: 'D'
    solution: |-
      P is $\ce{CrO2Cl2}$, Q is $\ce{CrO4^2-}$ and R is $\ce{CrO5}$, which has two peroxo groups and chromium at +6. Charge balance needs 12 $\ce{H+}$ for four $\ce{Cr^3+}$, and these form six water molecules. The other $20-6 = 14$ oxygen atoms leave as 7 mol of $\ce{O2}$.
