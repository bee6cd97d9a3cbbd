name: Thermodynamics
class: 11
examUnits: [Thermodynamics]
streams: [JEE, NEET, MHTCET]
topics:
  - key: first-law
    name: First law and heat capacities
    remedy: |-
      Students carry the chemistry sign convention into physics, or think that $\Delta U = nC_V\Delta T$ holds only at constant volume. Write $Q = \Delta U + W$ with $W$ as the work done by the gas. For an ideal gas, use $nC_V\Delta T$ for the change of internal energy in every process.
  - key: processes
    name: Processes and cycles
    remedy: |-
      Adiabatic is often taken to mean constant temperature, and the work of a cycle is given the wrong sign. Name what is fixed in each step and make a table of $Q$, $W$ and $\Delta U$. Check that $\Delta U$ sums to zero and that a clockwise loop on a pressure-volume graph gives positive work.
note: |-
  ### The laws

  - **Zeroth:** bodies in thermal equilibrium have the same temperature.
  - **First:** heat supplied equals the rise in internal energy plus the work done by the system.
  - **Second:** no cycle can turn heat from a single reservoir wholly into work.

  **State and path:** internal energy depends only on the state. Heat and work depend on the path.

  ### Ideal-gas processes

  - Isothermal: $\Delta U = 0$, so $Q = W$.
  - Adiabatic: $Q = 0$, so a gas that does work cools.
  - Isochoric: $W = 0$, so $Q = \Delta U$.
  - Isobaric: $Q : \Delta U : W = C_P : C_V : R$.
  - Free expansion in an insulated vessel: $Q$, $W$ and $\Delta U$ are all zero.

  ### Pressure-volume graphs

  - Work is the area under the path. Over a cycle it is the enclosed area, positive when clockwise.
  - At a given point, an adiabatic curve is $\gamma$ times as steep as an isotherm.
  - For efficiency, divide the net work by the heat **absorbed**, not by the net heat.
formulas:
  - key: first-law
    name: First law
    expression: '$$Q = \Delta U + W$$'
    note: '$Q$ is heat supplied to the system and $W$ is work done by it.'
  - key: change-of-internal-energy
    name: Change of internal energy
    expression: '$$\Delta U = nC_V\Delta T$$'
    note: 'For $n$ moles of an ideal gas in any process.'
  - key: mayers-relation
    name: Mayer's relation
    expression: '$$C_P - C_V = R$$'
    note: 'For the molar heat capacities of an ideal gas. Their ratio is $\gamma = C_P/C_V$.'
  - key: isothermal-work
    name: Isothermal work
    expression: '$$W = nRT\ln\frac{V_2}{V_1}$$'
    note: 'Work done by an ideal gas in a reversible change at constant temperature $T$.'
  - key: adiabatic-relation
    name: Adiabatic relation
    expression: '$$PV^\gamma = \text{constant}$$'
    note: 'For a reversible adiabatic change of an ideal gas. $TV^{\gamma - 1}$ is also constant.'
  - key: adiabatic-work
    name: Adiabatic work
    expression: '$$W = \frac{nR(T_1 - T_2)}{\gamma - 1}$$'
    note: 'Work done by an ideal gas that goes from $T_1$ to $T_2$ with no exchange of heat.'
  - key: polytropic-heat-capacity
    name: Polytropic heat capacity
    expression: '$$C = C_V + \frac{R}{1 - x}$$'
    note: 'Molar heat capacity of an ideal gas along $PV^x = \text{constant}$, for $x \ne 1$.'
questions:
  - key: slow-isothermal-expansion
    topic: processes
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      An ideal gas expands slowly at constant temperature against a piston. Which quantity is zero?
    options:
      - 'The work that it does on the piston'
      - 'The change in its internal energy'
      - 'The change in its pressure'
      - 'The heat that it takes from outside'
    answer: 'B'
    solution: |-
      The internal energy of an ideal gas depends only on temperature, so it does not change. The gas does work and absorbs an equal amount of heat.
  - key: compressed-and-cooled
    topic: first-law
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      While $260\,\mathrm{J}$ of work is done on a gas, it gives out $90\,\mathrm{J}$ of heat. Its internal energy
    options:
      - 'falls by $350\,\mathrm{J}$'
      - 'rises by $350\,\mathrm{J}$'
      - 'falls by $170\,\mathrm{J}$'
      - 'rises by $170\,\mathrm{J}$'
    answer: 'D'
    solution: |-
      Here $Q = -90\,\mathrm{J}$ and the work done by the gas is $W = -260\,\mathrm{J}$. So $\Delta U = Q - W = +170\,\mathrm{J}$.
  - key: isobaric-heating-work
    topic: first-law
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      An ideal gas with $\gamma = 1.4$ absorbs $420\,\mathrm{J}$ of heat at constant pressure. Find the work that it does, in joules.
    answer: '120'
    solution: |-
      $\Delta U = Q/\gamma = 300\,\mathrm{J}$, so $W = 420 - 300 = 120\,\mathrm{J}$.
  - key: triangular-cycle
    topic: processes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A gas is taken round the cycle ABCA shown. The net work done by the gas in one cycle is

      ![Pressure-volume cycle of straight lines from A at 2 litres and 100 kPa to B at 2 litres and 300 kPa, to C at 6 litres and 100 kPa, and back to A](../figures/physics-gas-cycle.svg)
    options:
      - '$-400\,\mathrm{J}$'
      - '$+400\,\mathrm{J}$'
      - '$-800\,\mathrm{J}$'
      - '$+800\,\mathrm{J}$'
    answer: 'B'
    solution: |-
      The enclosed area is $\tfrac12 \times 4\,\mathrm{L} \times 200\,\mathrm{kPa} = 400\,\mathrm{J}$. The cycle is clockwise, so the work is positive. The value $800\,\mathrm{J}$ is the work along BC alone.
  - key: adiabatic-argon
    topic: processes
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A monatomic ideal gas at $27\,\mathrm{{}^\circ C}$ is compressed reversibly and adiabatically until its pressure is 32 times as large. Its final temperature is
    options:
      - '$1200\,\mathrm{{}^\circ C}$'
      - '$2127\,\mathrm{{}^\circ C}$'
      - '$927\,\mathrm{{}^\circ C}$'
      - '$108\,\mathrm{{}^\circ C}$'
    answer: 'C'
    solution: |-
      With $\gamma = 5/3$, $T \propto P^{(\gamma - 1)/\gamma} = P^{2/5}$. So $T = 300 \times 4 = 1200\,\mathrm{K}$, or $927\,\mathrm{{}^\circ C}$. Multiplying the Celsius temperature by 4 gives $108\,\mathrm{{}^\circ C}$.
  - key: expansion-into-vacuum
    topic: first-law
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      A rigid insulated vessel has an ideal gas in one half and a vacuum in the other. The partition breaks and the gas settles. Which statements are correct?
    options:
      - 'The final temperature is below the initial temperature'
      - 'The final pressure is half the initial pressure'
      - '$PV^\gamma$ has the same value before and after'
      - 'The gas does no work'
    answer: 'B, D'
    solution: |-
      The gas pushes against nothing and receives no heat, so $W = Q = \Delta U = 0$. Its temperature is unchanged and its pressure halves. $PV^\gamma$ is constant only in a reversible adiabatic change, which this is not.
  - key: piston-against-spring
    topic: first-law
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A horizontal cylinder holds $2\,\mathrm{L}$ of a monatomic ideal gas behind a smooth piston of area $100\,\mathrm{cm^{2}}$. Outside are the atmosphere at $100\,\mathrm{kPa}$ and a spring of constant $5000\,\mathrm{N\,m^{-1}}$ between the piston and a wall, initially relaxed. How much heat must the gas absorb to move the piston slowly out by $10\,\mathrm{cm}$?
    options:
      - '$400\,\mathrm{J}$'
      - '$525\,\mathrm{J}$'
      - '$500\,\mathrm{J}$'
      - '$375\,\mathrm{J}$'
    answer: 'C'
    solution: |-
      The spring finally pushes with $500\,\mathrm{N}$, so the gas ends at $150\,\mathrm{kPa}$ and $3\,\mathrm{L}$. Then $\Delta U = \tfrac32(450 - 200) = 375\,\mathrm{J}$.

      The gas does $100\,\mathrm{J}$ of work on the atmosphere and $25\,\mathrm{J}$ on the spring, so $Q = 500\,\mathrm{J}$. Forgetting the atmosphere's share gives $400\,\mathrm{J}$.
  - key: straight-line-expansion
    topic: processes
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A monatomic ideal gas expands slowly along a straight line on the pressure-volume graph, from $(V_0, 7P_0)$ to $(7V_0, P_0)$. It absorbs heat during the first part of the expansion and gives out heat during the rest. The heat absorbed in the first part is
    options:
      - '$32P_0V_0$'
      - '$24P_0V_0$'
      - '$30P_0V_0$'
      - '$20P_0V_0$'
    answer: 'A'
    solution: |-
      In units of $P_0$ and $V_0$, $P = 8 - V$. Then $dQ = \tfrac52 P\,dV + \tfrac32 V\,dP$ becomes $(20 - 4V)\,dV$, which is positive up to $V = 5$.

      From $V = 1$ to $5$, $W = 20$ and $\Delta U = \tfrac32(15 - 7) = 12$, so $Q = 32P_0V_0$.

      Stopping at the highest temperature, at $V = 4$, gives $30P_0V_0$. The net heat for the whole line is $24P_0V_0$.
