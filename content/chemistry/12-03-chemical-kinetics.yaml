name: Chemical Kinetics
class: 12
examUnits: [Chemical kinetics]
streams: [JEE, NEET, MHTCET]
topics:
  - key: rate-laws
    name: Rate laws and half-life
    remedy: |-
      Students read the order from the balanced equation, or put the amount reacted into the first-order formula. Find the order from data or from the units of $k$, and always substitute the amount remaining. For gases, turn total pressure into the pressure of the reactant first.
  - key: activation
    name: Temperature, catalysts and mechanism
    remedy: |-
      Errors here come from Celsius temperatures, mixing kilojoules with joules, and confusing $\ln$ with $\log$. Use kelvin and joules, and check that the higher temperature gives the larger rate constant. A catalyst lowers both barriers equally and leaves $\Delta H$ and $K$ unchanged.
note: |-
  ### Rate and order

  Divide the rate of change of each concentration by its coefficient to get the rate of reaction. **Order** comes from experiment and may be zero or fractional. **Molecularity** is a whole number that describes one elementary step. The slowest step controls the rate; replace any intermediate in its rate law by using the equilibrium before it.

  ### Recognising the order

  - **Zero order:** concentration falls linearly with time, and half-life is proportional to the starting concentration.
  - **First order:** the logarithm of concentration falls linearly, and half-life is constant. Two half-lives complete 75% of the reaction.
  - A reactant in large excess hardly changes, which can give pseudo first-order behaviour.

  ### Temperature and catalysts

  Heating increases the fraction of collisions that have the activation energy. A plot of $\ln k$ against $1/T$ has slope $-E_a/R$. A catalyst provides a path with a lower barrier and speeds up both directions equally.
formulas:
  - key: rate-of-reaction
    name: Rate of reaction
    expression: '$$r = -\frac1a\frac{d[A]}{dt} = \frac1b\frac{d[B]}{dt}$$'
    note: 'For $aA \to bB$ at constant volume.'
  - key: rate-law
    name: Rate law
    expression: '$$r = k[A]^x[B]^y$$'
    note: 'The overall order is $n = x+y$, and $k$ has units $(\mathrm{mol/L})^{1-n}\,\mathrm{s^{-1}}$.'
  - key: zero-order-reaction
    name: Zero-order reaction
    expression: '$$[A] = [A]_0 - kt$$'
    note: '$[A]_0$ is the starting concentration; the half-life is $[A]_0/(2k)$.'
  - key: first-order-reaction
    name: First-order reaction
    expression: '$$k = \frac{2.303}{t}\log\frac{[A]_0}{[A]}$$'
    note: '$[A]$ is the concentration remaining at time $t$.'
  - key: first-order-half-life
    name: First-order half-life
    expression: '$$t_{1/2} = \frac{0.693}{k}$$'
    note: 'It depends on the rate constant $k$ alone, not on concentration.'
  - key: arrhenius-equation
    name: Arrhenius equation
    expression: '$$k = Ae^{-E_a/RT}$$'
    note: '$A$ is the pre-exponential factor, $E_a$ the activation energy and $T$ the temperature in kelvin.'
  - key: rate-constants-at-two-temperatures
    name: Rate constants at two temperatures
    expression: '$$\ln\frac{k_2}{k_1} = \frac{E_a}{R}\left(\frac1{T_1}-\frac1{T_2}\right)$$'
    note: 'Holds when $A$ and $E_a$ are constant between $T_1$ and $T_2$.'
questions:
  - key: order-from-units
    topic: rate-laws
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A reaction has $k = 3\times10^{-3}\,\mathrm{mol\,L^{-1}\,s^{-1}}$. What is its overall order?
    options:
      - '2'
      - '3'
      - '1'
      - '0'
    answer: 'D'
    solution: |-
      The constant has the same units as the rate, so the rate law has no concentration factor and the order is zero.
  - key: linked-rates
    topic: rate-laws
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In $\ce{4NH3 + 5O2 -> 4NO + 6H2O}$, oxygen is used at $0.020\,\mathrm{mol\,L^{-1}\,s^{-1}}$. At what rate, in the same unit, does steam form?
    options:
      - '0.120'
      - '0.004'
      - '0.024'
      - '0.017'
    answer: 'C'
    solution: |-
      Six moles of steam form for every five of oxygen, so the rate is $\frac65\times0.020 = 0.024$. The value 0.004 is the rate of reaction.
  - key: effect-of-catalyst
    topic: activation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A catalyst makes the forward rate constant of a reversible reaction 50 times larger. What happens to the reverse rate constant at the same temperature?
    options:
      - 'It becomes 2500 times larger'
      - 'It becomes 50 times larger'
      - 'It becomes 50 times smaller'
      - 'It stays exactly the same'
    answer: 'B'
    solution: |-
      A catalyst cannot change $K = k_f/k_r$, so both rate constants grow by the same factor.
  - key: read-energy-profile
    topic: activation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The figure shows the energy profile of $R\to X\to P$. What are the activation energy of the step $X\to P$ and the overall energy change, in kJ/mol?

      ![Energy profile in kJ/mol: R at 40, a peak at 120, X at 70, a second peak at 100 and P at 20](../figures/chemistry-energy-profile.svg)
    options:
      - '$60$ and $-20$'
      - '$80$ and $+20$'
      - '$30$ and $-20$'
      - '$30$ and $-50$'
    answer: 'C'
    solution: |-
      A barrier is measured from the start of its own step: $100-70 = 30$ kJ/mol. The overall change is $20-40 = -20$ kJ/mol.
  - key: initial-rate-table
    topic: rate-laws
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The table gives initial rates in mol/(L s) for concentrations in mol/L. What is the rate law?

      | $[A]$ | $[B]$ | Rate |
      | --- | --- | --- |
      | 0.1 | 0.1 | 0.002 |
      | 0.3 | 0.1 | 0.018 |
      | 0.2 | 0.4 | 0.016 |
    options:
      - '$k[A][B]$'
      - '$k[A]^2[B]^{1/2}$'
      - '$k[A]^2[B]$'
      - '$k[A]^2[B]^{3/2}$'
    answer: 'B'
    solution: |-
      Tripling $[A]$ multiplies the rate by 9, so its order is 2. From the first row to the third, A accounts for a factor of 4 out of 8. Quadrupling $[B]$ thus doubles the rate, so its order is $\frac12$.
  - key: activation-energy-from-half-lives
    topic: activation
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      The half-life of a first-order reaction is 80 min at 300 K and 10 min at 320 K. Find its activation energy in kJ/mol, to the nearest integer. ($R = 8.314\,\mathrm{J\,K^{-1}\,mol^{-1}}$, $\ln2 = 0.693$)
    answer: '83'
    solution: |-
      The rate constant grows eightfold, and $\frac1{300}-\frac1{320} = \frac1{4800}$. So $E_a = 8.314\times3\times0.693\times4800$ J/mol, or 83 kJ/mol.
  - key: total-pressure-with-time
    topic: rate-laws
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Pure A decomposes by the first-order reaction $\ce{A(g) -> 2B(g) + C(g)}$ at constant volume and temperature. The total pressure rises from 80 kPa to 200 kPa in 30 min. What is it 45 min from the start?
    options:
      - '260 kPa'
      - '230 kPa'
      - '210 kPa'
      - '220 kPa'
    answer: 'D'
    solution: |-
      If A falls by $x$, the total is $80+2x$. At 30 min $x = 60$ and A is at 20 kPa, so two half-lives of 15 min have passed. At 45 min A is at 10 kPa, $x = 70$ and the total is 220 kPa.
  - key: pre-equilibrium-mechanism
    topic: activation
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A reaction follows this mechanism.

      Fast equilibrium: $\ce{A2 <=> 2A}$

      Slow step: $\ce{A + B -> P}$

      The activation energies are 150 kJ/mol for the dissociation, 10 kJ/mol for its reverse and 40 kJ/mol for the slow step. Very little $\ce{A2}$ is dissociated. What are the overall order and the observed activation energy?
    options:
      - '1.5 and 110 kJ/mol'
      - '2 and 180 kJ/mol'
      - '1.5 and 180 kJ/mol'
      - '2 and 40 kJ/mol'
    answer: 'A'
    solution: |-
      The equilibrium gives $[A] = (k_1[A_2]/k_{-1})^{1/2}$. So the rate is $k[A_2]^{1/2}[B]$ with $k = k_2(k_1/k_{-1})^{1/2}$, and the order is 1.5. Writing each constant in Arrhenius form gives $E_a = 40+\frac12(150-10) = 110$ kJ/mol.
  - key: time-for-fall-in-concentration
    topic: rate-laws
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      A first-order reaction has a half-life of 12 min. How long does the concentration take to fall from 0.96 M to 0.06 M?
    options:
      - '48 min'
      - '36 min'
      - '60 min'
      - '192 min'
    answer: 'A'
    solution: |-
      The concentration falls by a factor of $16 = 2^4$, which takes four half-lives, or 48 min.
  - key: zero-order-completion
    topic: rate-laws
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      A zero-order reaction is 30% complete in 18 min. How long from the start does it take to be 80% complete?
    options:
      - '81 min'
      - '30 min'
      - '48 min'
      - '60 min'
    answer: 'C'
    solution: |-
      At a constant rate the time is proportional to the amount reacted: $18\times80/30 = 48$ min. First-order kinetics would give 81 min.
  - key: changing-both-concentrations
    topic: rate-laws
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      For a reaction with rate $k[A][B]^2$, the concentration of A is made six times as large and that of B is halved. By what factor is the rate multiplied?
    options:
      - '1.5'
      - '24'
      - '3'
      - '18'
    answer: 'A'
    solution: |-
      The factor is $6\times(\frac12)^2 = 1.5$. Forgetting the square gives 3.
  - key: arrhenius-plot-slope
    topic: activation
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      A plot of $\log_{10}k$ against $1/T$ has slope $-4000$ K. What is the activation energy? ($R = 8.314\,\mathrm{J\,K^{-1}\,mol^{-1}}$)
    options:
      - '9.21 kJ/mol'
      - '14.4 kJ/mol'
      - '76.6 kJ/mol'
      - '33.3 kJ/mol'
    answer: 'C'
    solution: |-
      The slope is $-E_a/(2.303R)$, so $E_a = 4000\times2.303\times8.314$ J/mol, or 76.6 kJ/mol. The value 33.3 would suit a plot of $\ln k$.
