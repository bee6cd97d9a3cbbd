name: Solutions
class: 12
examUnits: [Solutions]
streams: [JEE, NEET, MHTCET]
topics:
  - key: vapour-pressure
    name: Solubility and vapour pressure
    remedy: |-
      Students confuse the mole fraction in the liquid with that in the vapour. Use $x$ in Raoult's law to get each partial pressure, then divide by the total pressure to get $y$. Check that the vapour comes out richer in the more volatile liquid.
  - key: colligative
    name: Colligative properties
    remedy: |-
      The van't Hoff factor is the step most often missed. Before substituting, ask how many particles each formula unit gives, and whether dissociation or association is complete. Use kilograms of solvent for freezing and boiling points, but litres of solution for osmotic pressure.
note: |-
  ### Gases in liquids

  Solubility is proportional to partial pressure (**Henry's law**). A larger $K_H$ means a less soluble gas, and warming usually drives gas out.

  ### Liquid mixtures

  An ideal solution obeys Raoult's law at all compositions, with no enthalpy or volume change on mixing.

  - **Positive deviation:** unlike molecules attract less, as in ethanol and acetone. A large deviation gives a minimum-boiling azeotrope.
  - **Negative deviation:** unlike molecules attract more, as in chloroform and acetone. A large deviation gives a maximum-boiling azeotrope.

  ### Colligative properties

  A non-volatile solute lowers vapour pressure and freezing point, raises boiling point and sets up osmotic pressure. Each effect depends on the **number** of dissolved particles. Dissociation makes the van't Hoff factor greater than 1; association makes it less.

  Osmotic pressure suits proteins and polymers because it is measurable in very dilute solution at room temperature. Applying more than this pressure to the solution causes reverse osmosis.
formulas:
  - key: henrys-law
    name: Henry's law
    expression: '$$p = K_Hx$$'
    note: '$p$ is the partial pressure of a gas and $x$ its mole fraction in a dilute solution in which it does not react.'
  - key: raoults-law
    name: Raoult's law
    expression: '$$p = x_Ap_A^\circ + x_Bp_B^\circ$$'
    note: 'For an ideal solution; $x$ is mole fraction in the liquid and $p^\circ$ the vapour pressure of the pure liquid.'
  - key: relative-lowering-of-vapour-pressure
    name: Relative lowering of vapour pressure
    expression: '$$\frac{p^\circ-p}{p^\circ} = x_{\text{solute}}$$'
    note: 'For a non-volatile solute; count all dissolved particles in the mole fraction.'
  - key: elevation-of-boiling-point
    name: Elevation of boiling point
    expression: '$$\Delta T_b = iK_bm$$'
    note: '$i$ is the van''t Hoff factor and $m$ the molality of a non-volatile solute in dilute solution. For water, $K_b = 0.52\,\mathrm{K\,kg\,mol^{-1}}$.'
  - key: depression-of-freezing-point
    name: Depression of freezing point
    expression: '$$\Delta T_f = iK_fm$$'
    note: 'For a dilute solution of molality $m$ from which pure solvent freezes. For water, $K_f = 1.86\,\mathrm{K\,kg\,mol^{-1}}$.'
  - key: osmotic-pressure
    name: Osmotic pressure
    expression: '$$\Pi = iCRT$$'
    note: '$C$ is the molarity of a dilute solution and $T$ its temperature in kelvin.'
  - key: vant-hoff-factor
    name: Van't Hoff factor
    expression: '$$i = 1+(n-1)\alpha$$'
    note: 'A fraction $\alpha$ of the solute splits into $n$ particles each. For dimerisation, use $n = \frac12$.'
questions:
  - key: dissolving-oxygen
    topic: vapour-pressure
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Under which conditions does water dissolve the most oxygen? Each pressure is the partial pressure of oxygen.
    options:
      - '320 K and 3 bar'
      - '280 K and 3 bar'
      - '320 K and 1 bar'
      - '280 K and 1 bar'
    answer: 'B'
    solution: |-
      Solubility rises with pressure, by Henry's law. Dissolving the gas is exothermic, so the lower temperature also favours it.
  - key: azeotrope-type
    topic: vapour-pressure
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Two volatile liquids attract each other more strongly than each attracts itself, and they form an azeotrope. Which describes their deviation from Raoult's law and the azeotrope?
    options:
      - 'Negative deviation; maximum boiling'
      - 'Positive deviation; minimum boiling'
      - 'Positive deviation; maximum boiling'
      - 'Negative deviation; minimum boiling'
    answer: 'A'
    solution: |-
      Stronger attraction keeps the vapour pressure below the ideal value, a negative deviation. A minimum in vapour pressure is a maximum in boiling point.
  - key: lowest-freezing-solution
    topic: colligative
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which aqueous solution has the lowest freezing point, if the salts dissociate completely?
    options:
      - '0.08 molal $\ce{Na2SO4}$'
      - '0.10 molal $\ce{KBr}$'
      - '0.05 molal $\ce{K3[Fe(CN)6]}$'
      - '0.18 molal glucose'
    answer: 'A'
    solution: |-
      The particle molalities are 0.24 for sodium sulphate, 0.20 for potassium bromide, 0.18 for glucose and 0.20 for the complex salt. The largest gives the lowest freezing point.
  - key: polymer-molar-mass
    topic: colligative
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A solution of 2.0 g of a polymer in 250 mL has an osmotic pressure of $4.98\times10^{-3}$ bar at 300 K. Find the molar mass in kg/mol, to the nearest integer. ($R = 0.083\,\mathrm{L\,bar\,K^{-1}\,mol^{-1}}$)
    answer: '40'
    solution: |-
      $C = \Pi/RT = 2.0\times10^{-4}$ mol/L. The solution holds 8.0 g/L, so $M = 8.0/(2.0\times10^{-4})$ g/mol, or 40 kg/mol.
  - key: vapour-composition-from-graph
    topic: vapour-pressure
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The graph shows the total vapour pressure of ideal mixtures of liquids P and Q. What is the mole fraction of Q in the vapour above an equimolar liquid mixture?

      ![Straight line of total pressure against mole fraction of Q in the liquid, through 30 kPa at 0.25 and 50 kPa at 0.75](../figures/chemistry-vapour-pressure-line.svg)
    options:
      - '0.250'
      - '0.625'
      - '0.750'
      - '0.500'
    answer: 'C'
    solution: |-
      Extending the line gives $p_P^\circ = 20$ kPa and $p_Q^\circ = 60$ kPa. The equimolar partial pressures are 10 and 30 kPa, so $y_Q = 30/40 = 0.750$. Taking the two marked pressures as those of the pure liquids gives 0.625.
  - key: dimerisation-in-benzene
    topic: colligative
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      3.0 g of an acid of molar mass 150 g/mol lowers the freezing point of 100 g of benzene by 0.65 K. What percentage of the acid has formed dimers? Take $K_f = 5.0\,\mathrm{K\,kg\,mol^{-1}}$.
    options:
      - '30%'
      - '35%'
      - '65%'
      - '70%'
    answer: 'D'
    solution: |-
      The molality is 0.20, so $i = 0.65/(5.0\times0.20) = 0.65$. For dimerisation $i = 1-\alpha/2$, giving $\alpha = 0.70$. Using $i = 1-\alpha$ gives 35%.
  - key: ice-separating-out
    topic: colligative
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A solution of 0.10 mol of $\ce{CaCl2}$ in 500 g of water is cooled to equilibrium at $-2.79\,^\circ\mathrm C$. What mass of ice separates? Assume complete dissociation and $K_f = 1.86\,\mathrm{K\,kg\,mol^{-1}}$.
    options:
      - '200 g'
      - '433 g'
      - '367 g'
      - '300 g'
    answer: 'D'
    solution: |-
      The remaining liquid must have a particle molality of $2.79/1.86 = 1.5$. It holds 0.30 mol of ions, so it has 200 g of water, and 300 g has frozen. Ignoring dissociation gives 433 g.
  - key: half-vaporised-mixture
    topic: vapour-pressure
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An ideal mixture of 1 mol of A and 1 mol of B is held under a piston at constant temperature. The vapour pressures of pure A and B are 90 kPa and 40 kPa. At what pressure is exactly 1 mol of the mixture in the vapour?
    options:
      - '55.4 kPa'
      - '60.0 kPa'
      - '65.0 kPa'
      - '70.0 kPa'
    answer: 'B'
    solution: |-
      Each phase holds 1 mol, so if A has mole fraction $x$ in the liquid it has $1-x$ in the vapour. Then $90x = p(1-x)$ for A and $40(1-x) = px$ for B. Multiplying gives $p^2 = 3600$, so $p = 60.0$ kPa. The first bubble forms at 65.0 kPa and the last drop goes at 55.4 kPa.
