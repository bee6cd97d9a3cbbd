name: Thermodynamics
class: 11
examUnits: [Chemical thermodynamics]
streams: [JEE, NEET, MHTCET]
topics:
  - key: first-law
    name: First law and thermochemistry
    remedy: |-
      Most errors are signs: in chemistry, work done by an expanding gas is negative and $\Delta U = q + w$. Count only gases in $\Delta n_g$. In a Hess cycle, reverse the sign when you reverse an equation and scale the enthalpy with the coefficients.
  - key: spontaneity
    name: Entropy and Gibbs energy
    remedy: |-
      Students subtract $T\Delta S$ in joules from $\Delta H$ in kilojoules. Convert to one unit and use kelvin before substituting. Judge spontaneity from $\Delta G$ or the total entropy change, never from the entropy of the system alone.
note: |-
  ### First law

  Heat absorbed by the system and work done **on** it are positive. $U$, $H$, $S$ and $G$ are state functions; $q$ and $w$ depend on the path. For an ideal gas at constant temperature, $\Delta U = \Delta H = 0$. Expansion into a vacuum does no work.

  ### Thermochemistry

  - Heat at constant volume (bomb calorimeter) is $\Delta U$; at constant pressure it is $\Delta H$.
  - The standard enthalpy of formation of an element in its reference state is zero.
  - With formation enthalpies, take products minus reactants. With bond enthalpies, take bonds broken minus bonds formed, for gases only.

  ### Spontaneity

  A spontaneous change raises the total entropy of system and surroundings. At constant temperature and pressure this means $\Delta G < 0$.

  - Negative $\Delta H$ with positive $\Delta S$: spontaneous at all temperatures.
  - Both positive: spontaneous above $T = \Delta H/\Delta S$.
  - Both negative: spontaneous below that temperature.

  At equilibrium $\Delta G$ is zero, but $\Delta G^\circ$ usually is not.
formulas:
  - key: first-law
    name: First law
    expression: '$$\Delta U = q + w$$'
    note: '$q$ is heat absorbed by a closed system and $w$ is work done on it.'
  - key: work-against-constant-pressure
    name: Work against constant pressure
    expression: '$$w = -p_{\text{ext}}\Delta V$$'
    note: '$p_{\text{ext}}$ is the external pressure; $1\,\mathrm{L\,bar} = 100\,\mathrm{J}$.'
  - key: reversible-isothermal-work
    name: Reversible isothermal work
    expression: '$$w = -nRT\ln\frac{V_2}{V_1}$$'
    note: 'For $n$ moles of an ideal gas going from volume $V_1$ to $V_2$ at temperature $T$.'
  - key: enthalpy-and-internal-energy
    name: Enthalpy and internal energy
    expression: '$$\Delta H = \Delta U + \Delta n_gRT$$'
    note: '$\Delta n_g$ is moles of gaseous products minus moles of gaseous reactants, for ideal gases at constant $T$.'
  - key: entropy-change
    name: Entropy change
    expression: '$$\Delta S = \frac{q_{\text{rev}}}{T}$$'
    note: '$q_{\text{rev}}$ is the heat absorbed along a reversible path at constant temperature $T$.'
  - key: gibbs-equation
    name: Gibbs equation
    expression: '$$\Delta G = \Delta H - T\Delta S$$'
    note: 'At constant temperature and pressure, a change is spontaneous when $\Delta G < 0$.'
  - key: gibbs-energy-and-equilibrium
    name: Gibbs energy and equilibrium
    expression: '$$\Delta G^\circ = -2.303\,RT\log K$$'
    note: '$K$ is the equilibrium constant at temperature $T$ and $\Delta G^\circ$ the standard reaction Gibbs energy.'
questions:
  - key: sign-of-entropy-change
    topic: spontaneity
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      In which change does the entropy of the system decrease?
    options:
      - 'Solid camphor sublimes'
      - 'Limestone gives off carbon dioxide'
      - 'Water vapour forms frost'
      - 'Helium mixes with argon'
    answer: 'C'
    solution: |-
      A gas turning into an ordered solid loses entropy. Producing a gas or mixing two gases raises it.
  - key: heat-and-expansion
    topic: first-law
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A gas absorbs 900 J of heat while expanding from 2.0 L to 5.0 L against a constant pressure of 2.0 bar. What is $\Delta U$? ($1\,\mathrm{L\,bar} = 100\,\mathrm{J}$)
    options:
      - '$+1500$ J'
      - '$-300$ J'
      - '$+894$ J'
      - '$+300$ J'
    answer: 'D'
    solution: |-
      $w = -2.0\times3.0\times100 = -600$ J, so $\Delta U = 900-600 = +300$ J. Taking expansion work as positive gives 1500 J.
  - key: propane-enthalpy-difference
    topic: first-law
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What is $\Delta H - \Delta U$ for the complete combustion of one mole of propane gas to carbon dioxide and liquid water at temperature $T$?
    options:
      - '$-2RT$'
      - '$+RT$'
      - '$-3RT$'
      - '$+3RT$'
    answer: 'C'
    solution: |-
      One mole of $\ce{C3H8}$ and five of $\ce{O2}$ give three moles of $\ce{CO2}$ and liquid water, so $\Delta n_g = 3-6 = -3$. Counting the four moles of water as gas gives $+RT$.
  - key: threshold-temperature
    topic: spontaneity
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A decomposition has $\Delta H = +91\,\mathrm{kJ\,mol^{-1}}$ and $\Delta S = +140\,\mathrm{J\,K^{-1}\,mol^{-1}}$, both independent of temperature. Above what temperature, in kelvin, is it spontaneous?
    answer: '650'
    solution: |-
      $\Delta G$ turns negative above $T = \Delta H/\Delta S = 91000/140 = 650$ K.
  - key: triangular-cycle
    topic: first-law
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A gas is taken reversibly once round the cycle $P\to Q\to R\to P$ shown. What is the net heat $q$ absorbed by the gas? ($1\,\mathrm{L\,bar} = 100\,\mathrm{J}$)

      ![Pressure against volume: straight lines join P at 2 L and 1 bar, Q at 2 L and 4 bar, and R at 6 L and 1 bar](../figures/chemistry-pressure-volume-cycle.svg)
    options:
      - '$+1200$ J'
      - '$+600$ J'
      - '$-600$ J'
      - '$+1000$ J'
    answer: 'B'
    solution: |-
      Over a cycle $\Delta U = 0$, so $q = -w$. The gas does 10 L bar of work along QR and receives 4 L bar along RP, so $w = -600$ J and $q = +600$ J. This is the area of the triangle.
  - key: methanol-formation
    topic: first-law
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The standard enthalpies of combustion of graphite, hydrogen gas and liquid methanol are $-394$, $-286$ and $-726$ kJ/mol. What is the standard enthalpy of formation of liquid methanol?
    options:
      - '$-240$ kJ/mol'
      - '$-812$ kJ/mol'
      - '$+46$ kJ/mol'
      - '$+240$ kJ/mol'
    answer: 'A'
    solution: |-
      Forming $\ce{CH3OH}$ takes one C and two $\ce{H2}$. By Hess's law, $\Delta_fH^\circ = -394-572+726 = -240$ kJ/mol. Using only one mole of hydrogen gives $+46$.
  - key: hydrazine-bond-enthalpy
    topic: first-law
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Liquid hydrazine, $\ce{N2H4}$, has an enthalpy of formation of $+50$ kJ/mol and an enthalpy of vaporisation of 45 kJ/mol. The bond enthalpies of $\ce{N#N}$, $\ce{H-H}$ and $\ce{N-H}$ are 946, 436 and 390 kJ/mol. What is the $\ce{N-N}$ bond enthalpy?
    options:
      - '163 kJ/mol'
      - '353 kJ/mol'
      - '253 kJ/mol'
      - '208 kJ/mol'
    answer: 'A'
    solution: |-
      Bond enthalpies apply to the gas, for which $\Delta_fH = 50+45 = 95$ kJ/mol. Bonds broken take $946+2(436) = 1818$ kJ, so $95 = 1818-(1560+x)$ and $x = 163$ kJ/mol. Omitting vaporisation gives 208.
  - key: irreversible-expansion-entropy
    topic: spontaneity
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Two moles of an ideal gas at 4 bar and 300 K expand against a constant external pressure of 1 bar until the gas is at 1 bar and 300 K. The surroundings stay at 300 K. What is the total entropy change of the gas and its surroundings? ($R = 8.3\,\mathrm{J\,K^{-1}\,mol^{-1}}$, $\ln2 = 0.693$)
    options:
      - '$+23.0\,\mathrm{J\,K^{-1}}$'
      - '$+10.6\,\mathrm{J\,K^{-1}}$'
      - 'Zero'
      - '$+35.5\,\mathrm{J\,K^{-1}}$'
    answer: 'B'
    solution: |-
      Entropy is a state function, so $\Delta S_{\text{gas}} = nR\ln4 = 23.01\,\mathrm{J\,K^{-1}}$.

      With $\Delta U = 0$, the heat actually absorbed is $p_{\text{ext}}\Delta V = nRT(1-\frac14)$. Thus $\Delta S_{\text{surr}} = -0.75nR = -12.45\,\mathrm{J\,K^{-1}}$ and the total is $+10.6\,\mathrm{J\,K^{-1}}$. It would be zero only for a reversible expansion.
  - key: intensive-pair
    topic: first-law
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      In which pair are both properties intensive?
    options:
      - 'Enthalpy and molar volume'
      - 'Temperature and internal energy'
      - 'Heat capacity and surface tension'
      - 'Density and molar heat capacity'
    answer: 'D'
    solution: |-
      Density and molar heat capacity do not depend on the amount of substance. Internal energy, heat capacity and enthalpy do.
  - key: entropy-of-surroundings
    topic: spontaneity
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      A reaction releases 45 kJ of heat at constant pressure to surroundings at $27\,^\circ\mathrm C$. What is the entropy change of the surroundings?
    options:
      - '$+1667\,\mathrm{J\,K^{-1}}$'
      - '$+0.15\,\mathrm{J\,K^{-1}}$'
      - '$+150\,\mathrm{J\,K^{-1}}$'
      - '$-150\,\mathrm{J\,K^{-1}}$'
    answer: 'C'
    solution: |-
      The surroundings gain the heat, so $\Delta S = +45000/300 = +150\,\mathrm{J\,K^{-1}}$. The temperature must be in kelvin.
  - key: work-in-ammonia-synthesis
    topic: first-law
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      What is the work $w$ when 3 mol of ammonia gas forms from nitrogen and hydrogen at constant pressure and 400 K? ($R = 8.314\,\mathrm{J\,K^{-1}\,mol^{-1}}$; work done on the system is positive.)
    options:
      - '$-6.65$ kJ'
      - '$+6.65$ kJ'
      - '$-9.98$ kJ'
      - '$+9.98$ kJ'
    answer: 'D'
    solution: |-
      1.5 mol of $\ce{N2}$ and 4.5 mol of $\ce{H2}$ give 3 mol of gas, so $\Delta n_g = -3$. Then $w = -\Delta n_gRT = +9.98$ kJ. The value 6.65 kJ is for 2 mol of ammonia.
  - key: gibbs-energy-from-constant
    topic: spontaneity
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      A reaction has $K = 10^{-3}$ at 500 K. What is $\Delta G^\circ$? ($R = 8.314\,\mathrm{J\,K^{-1}\,mol^{-1}}$)
    options:
      - '$+28.7$ kJ/mol'
      - '$-12.5$ kJ/mol'
      - '$+12.5$ kJ/mol'
      - '$-28.7$ kJ/mol'
    answer: 'A'
    solution: |-
      $\Delta G^\circ = -2.303RT\log K$ $= 2.303\times8.314\times500\times3$ J/mol, or $+28.7$ kJ/mol. Leaving out 2.303 gives 12.5.
