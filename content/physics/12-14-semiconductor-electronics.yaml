name: Semiconductor Electronics
class: 12
examUnits: [Electronic devices]
streams: [JEE, NEET, MHTCET]
topics:
  - key: semiconductors
    name: Semiconductors and doping
    remedy: |-
      Students think that an n-type crystal is negatively charged, or that doping leaves the minority carriers unchanged. The dopant ions balance the free carriers, so the crystal is neutral. Use $n_en_h = n_i^2$: when one concentration rises, the other falls.
  - key: diodes
    name: Diodes and their uses
    remedy: |-
      The usual mistake is to apply Ohm's law before deciding which diodes conduct. Mark each diode on or off, replace it by its voltage drop or by a gap, and then check that the currents agree with your choice. In a Zener regulator the series current is shared between the Zener and the load.
  - key: logic-gates
    name: Logic gates
    remedy: |-
      Students miss an inverting bubble, or break a complement without swapping AND and OR. Write the Boolean expression at the output of each gate, then simplify with De Morgan's laws. With two inputs, checking all four rows of the truth table takes only seconds.
note: |-
  ### Carriers

  A pure semiconductor has equal numbers of electrons and holes, and conducts better when heated. **Pentavalent** dopants make it n-type and **trivalent** dopants make it p-type. Both types are electrically neutral.

  ### The junction

  Diffusion leaves a depletion layer whose field points from n to p. **Forward bias** (p at the higher potential) narrows the layer and lowers the barrier. Reverse bias widens it and passes only a tiny current.
  - A half-wave rectifier has ripple at the supply frequency; a full-wave rectifier at twice that.
  - A Zener diode regulates voltage in reverse breakdown.
  - An LED is forward biased, a photodiode is reverse biased and a solar cell needs no bias.

  ### Gates

  AND gives 1 only if all its inputs are 1; OR gives 1 if any input is 1. NAND and NOR are their complements, and either can build every other gate. With its inputs joined, each acts as NOT.
formulas:
  - key: mass-action-law
    name: Mass-action law
    expression: '$$n_en_h = n_i^2$$'
    note: 'Electron, hole and intrinsic concentrations in thermal equilibrium.'
  - key: conductivity
    name: Conductivity
    expression: '$$\sigma = e(n_e\mu_e + n_h\mu_h)$$'
    note: '$\mu_e$ and $\mu_h$ are the mobilities of electrons and holes.'
  - key: band-gap-wavelength
    name: Band-gap wavelength
    expression: '$$\lambda = \frac{hc}{E_g}$$'
    note: 'The longest wavelength that a photodiode of band gap $E_g$ detects, and roughly that which an LED emits.'
  - key: dynamic-resistance
    name: Dynamic resistance
    expression: '$$r_d = \frac{\Delta V}{\Delta I}$$'
    note: 'For a small change about a point on the diode''s characteristic.'
  - key: zener-current
    name: Zener current
    expression: '$$I_Z = \frac{V_{\text{in}} - V_Z}{R_s} - \frac{V_Z}{R_L}$$'
    note: '$R_s$ is the series resistor and $R_L$ the load. Holds while the diode is in breakdown.'
  - key: de-morgans-law
    name: De Morgan's law
    expression: '$$\overline{A \cdot B} = \overline A + \overline B$$'
    note: 'A dot is AND, a plus is OR and a bar is NOT. Likewise $\overline{A + B} = \overline A \cdot \overline B$.'
questions:
  - key: arsenic-doped-silicon
    topic: semiconductors
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A silicon crystal doped with a little arsenic is
    options:
      - 'n-type and negatively charged'
      - 'n-type and electrically neutral'
      - 'p-type and electrically neutral'
      - 'p-type and positively charged'
    answer: 'B'
    solution: |-
      Arsenic is pentavalent and donates an electron, so the crystal is n-type. Each donated electron leaves behind a positive ion, so there is no net charge.
  - key: minority-concentration
    topic: semiconductors
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A semiconductor with $n_i = 2 \times 10^{16}\,\mathrm{m^{-3}}$ is doped with $8 \times 10^{22}$ acceptor atoms per cubic metre, all ionised. Its free-electron concentration is
    options:
      - '$5 \times 10^{9}\,\mathrm{m^{-3}}$'
      - '$2 \times 10^{16}\,\mathrm{m^{-3}}$'
      - '$8 \times 10^{22}\,\mathrm{m^{-3}}$'
      - '$2.5 \times 10^{9}\,\mathrm{m^{-3}}$'
    answer: 'A'
    solution: |-
      Acceptors supply holes, so $n_h \approx 8 \times 10^{22}\,\mathrm{m^{-3}}$. Then $n_e = n_i^2/n_h = 5 \times 10^9\,\mathrm{m^{-3}}$. Recombination drives it far below the intrinsic value.
  - key: rectifier-with-failed-diode
    topic: diodes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A centre-tap full-wave rectifier feeds a resistor from a $60\,\mathrm{Hz}$ supply. One diode then fails as an open circuit. The ripple frequency of the output
    options:
      - 'rises from $60\,\mathrm{Hz}$ to $120\,\mathrm{Hz}$'
      - 'falls from $120\,\mathrm{Hz}$ to $30\,\mathrm{Hz}$'
      - 'falls from $60\,\mathrm{Hz}$ to $30\,\mathrm{Hz}$'
      - 'falls from $120\,\mathrm{Hz}$ to $60\,\mathrm{Hz}$'
    answer: 'D'
    solution: |-
      With both diodes there are two output pulses per cycle, or $120\,\mathrm{Hz}$. The remaining diode works as a half-wave rectifier, with one pulse per cycle, or $60\,\mathrm{Hz}$.
  - key: gates-with-unequal-inputs
    topic: logic-gates
    type: multi
    difficulty: 2
    mode: standard
    stem: |-
      One input of a two-input gate is 1 and the other is 0. Which of these gates give the output 1?
    options:
      - 'NOR'
      - 'AND'
      - 'OR'
      - 'NAND'
    answer: 'C, D'
    solution: |-
      OR gives 1 because one input is 1, so NOR gives 0. AND gives 0 because one input is 0, so NAND gives 1.
  - key: three-gate-network
    topic: logic-gates
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      For which inputs is the output Y of this circuit equal to 1?

      ![P feeds both inputs of a NAND gate. Its output and Q feed a second NAND gate, whose output feeds both inputs of a third NAND gate with output Y](../figures/physics-three-gate-network.svg)
    options:
      - '$P = 0,\ Q = 1$'
      - '$P = 1,\ Q = 1$'
      - '$P = 0,\ Q = 0$'
      - '$P = 1,\ Q = 0$'
    answer: 'A'
    solution: |-
      A NAND gate with joined inputs is a NOT gate. The first gate gives $\overline P$, and the last undoes the inversion of the second. So $Y = \overline P \cdot Q$, which is 1 only for $P = 0$ and $Q = 1$.
  - key: two-diode-branches
    topic: diodes
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Each diode in the circuit drops $0.7\,\mathrm{V}$ when conducting and passes no reverse current. Find the current drawn from the ideal battery, in milliamperes.

      ![The positive terminal of a 9.7 volt battery feeds two parallel branches through 100 ohms. One has the anode of D1 uppermost, in series with 200 ohms; the other has the cathode of D2 uppermost, in series with 50 ohms](../figures/physics-two-diode-branches.svg)
    answer: '30'
    solution: |-
      $D_1$ is forward biased and $D_2$ is reverse biased, so the $50\,\Omega$ branch carries no current. Then $I = (9.7 - 0.7)/300$, which is $30\,\mathrm{mA}$.
  - key: least-conductivity
    topic: semiconductors
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In a semiconductor the electron mobility is nine times the hole mobility, and neither changes with light doping. At a fixed temperature, the least conductivity obtainable by doping is what fraction of the intrinsic conductivity?
    options:
      - '$3/10$'
      - '$3/5$'
      - '$1/3$'
      - '$1/5$'
    answer: 'B'
    solution: |-
      $\sigma = e\mu_h(9n_e + n_h)$, with $n_en_h = n_i^2$. The sum is least when $9n_e = n_h = 3n_i$, giving $6e\mu_hn_i$. The intrinsic value is $10e\mu_hn_i$, so the fraction is $3/5$.
  - key: zener-load-range
    topic: diodes
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A $10\,\mathrm{V}$ Zener diode, rated at $0.6\,\mathrm{W}$, regulates the voltage across a load $R_L$ through a $100\,\Omega$ series resistor. It needs at least $10\,\mathrm{mA}$ to regulate. The supply may have any value from $16\,\mathrm{V}$ to $18\,\mathrm{V}$. The full range of $R_L$ for which it always regulates within its rating is
    options:
      - '$167\,\Omega$ to $500\,\Omega$'
      - '$143\,\Omega$ to $500\,\Omega$'
      - '$200\,\Omega$ to $500\,\Omega$'
      - '$200\,\Omega$ to $1000\,\Omega$'
    answer: 'C'
    solution: |-
      The series current runs from $60\,\mathrm{mA}$ to $80\,\mathrm{mA}$, and the Zener can carry at most $0.6/10\,\mathrm{A} = 60\,\mathrm{mA}$.

      At the lowest supply the load may take at most $60 - 10 = 50\,\mathrm{mA}$, so $R_L \ge 200\,\Omega$. At the highest it must take at least $80 - 60 = 20\,\mathrm{mA}$, so $R_L \le 500\,\Omega$. Forgetting the minimum Zener current gives $167\,\Omega$.
