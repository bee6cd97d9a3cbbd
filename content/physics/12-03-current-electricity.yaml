name: Current Electricity
class: 12
examUnits: [Current electricity]
streams: [JEE, NEET, MHTCET]
topics:
  - key: conduction
    name: Drift, resistivity and Ohm's law
    remedy: |-
      Students change the length of a stretched wire but not its area, and treat resistivity as if it depended on shape. Keep the volume constant, so that $R \propto l^2$. Along one conductor the current is the same everywhere, so the drift speed is greater where it is thinner.
  - key: cells
    name: Cells and electrical power
    remedy: |-
      The emf is often used as the terminal voltage, and a bulb is assumed to keep its rated power in any circuit. Use $V = \varepsilon - Ir$ for discharge and $V = \varepsilon + Ir$ for charging. Convert each rating to a resistance $V^2/P$ before combining appliances.
  - key: networks
    name: Resistor networks and Kirchhoff's laws
    remedy: |-
      Students judge series and parallel from how a circuit is drawn, and change signs partway round a loop. Label every junction, giving points joined by plain wire the same label, and set one of them to zero volts. Write the junction rule with currents as potential difference over resistance, and check the ratios before calling a bridge balanced.
note: |-
  ### Conduction

  - Electrons drift slowly, opposite to the field and to the conventional current.
  - Resistivity depends on the material and its temperature. On heating it rises for metals and falls for semiconductors.

  ### Cells and power

  - The terminal voltage is below the emf during discharge and above it during charging.
  - A cell gives the greatest power to a load equal to its internal resistance.
  - In series the larger resistance takes more power; in parallel the smaller one does.

  ### Solving a network

  1. Merge points joined by plain wire.
  2. Reduce series groups (same current) and parallel groups (same two junctions).
  3. Look for symmetry or a balanced bridge. A resistor between points at **equal potential** carries no current.
  4. Otherwise set one junction to zero volts and apply the junction rule at the others.

  **Signs:** potential falls by $IR$ along the current and rises by $\varepsilon$ from the negative to the positive terminal. A negative current flows against your arrow. In the steady state, a capacitor's branch carries no current.
formulas:
  - key: current-and-drift-speed
    name: Current and drift speed
    expression: '$$I = neAv_d$$'
    note: '$n$ is the number of free electrons per unit volume, $A$ the area and $v_d$ the drift speed.'
  - key: resistance-of-a-wire
    name: Resistance of a wire
    expression: '$$R = \frac{\rho l}{A}$$'
    note: 'For a uniform wire of resistivity $\rho$, length $l$ and area $A$.'
  - key: resistance-and-temperature
    name: Resistance and temperature
    expression: '$$R = R_0(1 + \alpha\,\Delta T)$$'
    note: '$\alpha$ is the temperature coefficient at the reference temperature of $R_0$. Holds over a moderate range.'
  - key: terminal-voltage
    name: Terminal voltage
    expression: '$$V = \varepsilon - Ir$$'
    note: 'For a cell of emf $\varepsilon$ and internal resistance $r$ delivering a current $I$.'
  - key: electrical-power
    name: Electrical power
    expression: '$$P = VI = I^2R = \frac{V^2}{R}$$'
    note: '$V$ is the voltage across the resistor itself and $I$ the current through it.'
  - key: resistors-in-parallel
    name: Resistors in parallel
    expression: '$$\frac1R = \frac1{R_1} + \frac1{R_2}$$'
    note: 'Both join the same two junctions. In series, $R = R_1 + R_2$.'
  - key: kirchhoffs-rules
    name: Kirchhoff's rules
    expression: '$$\sum I = 0, \quad \sum \Delta V = 0$$'
    note: 'Signed currents at a junction, and signed changes of potential round a closed loop.'
  - key: balanced-wheatstone-bridge
    name: Balanced Wheatstone bridge
    expression: '$$\frac PQ = \frac RS$$'
    note: '$P$, $Q$ form one path and $R$, $S$ the other, in the same order. A galvanometer from the junction of $P$ and $Q$ to that of $R$ and $S$ then carries no current.'
  - key: cells-in-parallel
    name: Cells in parallel
    expression: '$$\varepsilon = \frac{\varepsilon_1r_2 + \varepsilon_2r_1}{r_1 + r_2}$$'
    note: 'With like terminals joined. The internal resistances $r_1$ and $r_2$ combine in parallel.'
questions:
  - key: warming-a-metal
    topic: conduction
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The resistance of a copper wire rises when it is warmed, mainly because
    options:
      - 'it has fewer free electrons'
      - 'its length becomes greater'
      - 'its electrons collide more often'
      - 'its electrons carry a smaller charge'
    answer: 'C'
    solution: |-
      The ions vibrate more strongly, so the relaxation time $\tau$ falls and $\rho = m/(ne^2\tau)$ rises. The number of free electrons and the size of the wire barely change.
  - key: wire-drawn-thinner
    topic: conduction
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A $16\,\Omega$ wire is drawn out uniformly until it is $25\%$ longer. Its density and resistivity are unchanged. Its resistance becomes
    options:
      - '$12.8\,\Omega$'
      - '$25\,\Omega$'
      - '$24\,\Omega$'
      - '$20\,\Omega$'
    answer: 'B'
    solution: |-
      The volume is constant, so $R \propto l^2$ and $R = 16 \times 1.25^2 = 25\,\Omega$. Ignoring the smaller area gives $20\,\Omega$.
  - key: drift-in-parallel-wires
    topic: conduction
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Copper wires P and Q are connected in parallel across a cell. P has twice the length and three times the diameter of Q. At equal temperatures, the ratio of the drift speed in P to that in Q is
    options:
      - '$1 : 18$'
      - '$1 : 2$'
      - '$1 : 9$'
      - '$9 : 2$'
    answer: 'B'
    solution: |-
      Drift speed is proportional to the field $V/l$. The voltage is the same, so the ratio is $1 : 2$ whatever the diameters. The ratio $1 : 9$ would hold in series, where the currents are equal.
  - key: battery-on-charge
    topic: cells
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A battery of emf $12\,\mathrm{V}$ and internal resistance $0.4\,\Omega$ is being charged at $5\,\mathrm{A}$. The voltage across its terminals is
    options:
      - '$2\,\mathrm{V}$'
      - '$10\,\mathrm{V}$'
      - '$12\,\mathrm{V}$'
      - '$14\,\mathrm{V}$'
    answer: 'D'
    solution: |-
      The current enters the positive terminal, so $V = \varepsilon + Ir = 14\,\mathrm{V}$. It would be $10\,\mathrm{V}$ if the battery were delivering this current.
  - key: heaters-in-series
    topic: cells
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Heaters rated $600\,\mathrm{W}$ and $1200\,\mathrm{W}$ at $240\,\mathrm{V}$ are connected in series across $240\,\mathrm{V}$. If their resistances are constant, the power in the $600\,\mathrm{W}$ heater is about
    options:
      - '$133\,\mathrm{W}$'
      - '$267\,\mathrm{W}$'
      - '$400\,\mathrm{W}$'
      - '$150\,\mathrm{W}$'
    answer: 'B'
    solution: |-
      The resistances are $96\,\Omega$ and $48\,\Omega$, so the $600\,\mathrm{W}$ heater gets $2/3$ of the voltage. Its power is $600 \times 4/9 \approx 267\,\mathrm{W}$. The two together take $400\,\mathrm{W}$.
  - key: equal-power-loads
    topic: cells
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A battery delivers $16\,\mathrm{W}$ to a $1\,\Omega$ load, and also $16\,\mathrm{W}$ to a $4\,\Omega$ load connected instead. The greatest power that it can deliver to any load is
    options:
      - '$36\,\mathrm{W}$'
      - '$18\,\mathrm{W}$'
      - '$20\,\mathrm{W}$'
      - '$72\,\mathrm{W}$'
    answer: 'B'
    solution: |-
      The currents are $4\,\mathrm{A}$ and $2\,\mathrm{A}$, so $\varepsilon = 4(1 + r) = 2(4 + r)$. Hence $r = 2\,\Omega$ and $\varepsilon = 12\,\mathrm{V}$.

      The power is greatest for a load equal to $r$, and is $\varepsilon^2/(4r) = 18\,\mathrm{W}$. The value $36\,\mathrm{W}$ includes the heat in the battery.
  - key: basis-of-loop-rule
    topic: networks
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Kirchhoff's loop rule expresses the conservation of
    options:
      - 'energy'
      - 'angular momentum'
      - 'charge'
      - 'linear momentum'
    answer: 'A'
    solution: |-
      A charge taken round a closed loop returns to the same potential, so the energy that it gains equals the energy that it loses. Conservation of charge gives the junction rule.
  - key: fourth-wire-current
    topic: networks
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Four wires meet at a junction. Currents of $2\,\mathrm{A}$ and $5\,\mathrm{A}$ enter by two of them, and $3\,\mathrm{A}$ leaves by the third. The fourth carries
    options:
      - '$4\,\mathrm{A}$, leaving'
      - '$4\,\mathrm{A}$, entering'
      - '$10\,\mathrm{A}$, leaving'
      - '$6\,\mathrm{A}$, entering'
    answer: 'A'
    solution: |-
      A total of $7\,\mathrm{A}$ enters, so $7\,\mathrm{A}$ must leave. The fourth wire takes away $7 - 3 = 4\,\mathrm{A}$.
  - key: parallel-pair
    topic: networks
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Resistors of $10\,\Omega$ and $15\,\Omega$ are connected in parallel. Their equivalent resistance is
    options:
      - '$6\,\Omega$'
      - '$12.5\,\Omega$'
      - '$25\,\Omega$'
      - '$0.17\,\Omega$'
    answer: 'A'
    solution: |-
      $1/R = 1/10 + 1/15 = 1/6$, so $R = 6\,\Omega$. Forgetting to invert the sum gives 0.17.
  - key: unequal-series-resistors
    topic: networks
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Two unequal resistors are connected in series with a cell. Which quantity must be the same for both?
    options:
      - 'The conductance of each'
      - 'The current through each'
      - 'The power dissipated in each'
      - 'The voltage across each'
    answer: 'B'
    solution: |-
      There is no junction between them, so the same charge passes through both each second. Voltage and power are then proportional to resistance.
  - key: bridge-unknown-arm
    topic: networks
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A Wheatstone bridge ABCD has a cell across AC and a galvanometer across BD. The arms AB, BC and AD are $4\,\Omega$, $10\,\Omega$ and $6\,\Omega$. For balance, DC must be
    options:
      - '$2.4\,\Omega$'
      - '$12\,\Omega$'
      - '$15\,\Omega$'
      - '$8\,\Omega$'
    answer: 'C'
    solution: |-
      At balance $AB/BC = AD/DC$, so $DC = 10 \times 6/4 = 15\,\Omega$. The ratios must match, not the sums or differences.
  - key: three-way-current-split
    topic: networks
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A current of $14\,\mathrm{A}$ divides among resistors of $2\,\Omega$, $4\,\Omega$ and $8\,\Omega$ in parallel. The current in the $8\,\Omega$ resistor is
    options:
      - '$8\,\mathrm{A}$'
      - '$6\,\mathrm{A}$'
      - '$4\,\mathrm{A}$'
      - '$2\,\mathrm{A}$'
    answer: 'D'
    solution: |-
      The currents are as $1/2 : 1/4 : 1/8 = 4 : 2 : 1$, so it carries $14/7 = 2\,\mathrm{A}$. Sharing in proportion to resistance gives $8\,\mathrm{A}$.
  - key: five-resistor-network
    topic: networks
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The equivalent resistance between A and B in the network shown is

      ![Five resistors: A to C 4 ohms, C to B 8 ohms, A to D 2 ohms, D to B 4 ohms, and C to D 7 ohms](../figures/physics-five-resistors.svg)
    options:
      - '$4\,\Omega$'
      - '$18\,\Omega$'
      - '$2.5\,\Omega$'
      - '$11\,\Omega$'
    answer: 'A'
    solution: |-
      Since $4/8 = 2/4$, C and D are at the same potential and the $7\,\Omega$ resistor carries no current. What remains is $12\,\Omega$ in parallel with $6\,\Omega$, or $4\,\Omega$.
  - key: ring-with-two-contacts
    topic: networks
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A uniform wire of resistance $36\,\Omega$ is bent into a closed ring. Find the resistance, in ohms, between two points of the ring that subtend $60^\circ$ at its centre.
    answer: '5'
    solution: |-
      The arcs have resistances $6\,\Omega$ and $30\,\Omega$ and are in parallel: $6 \times 30/36 = 5\,\Omega$.
  - key: opposing-cells-loop
    topic: networks
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A single loop has ideal cells of $15\,\mathrm{V}$ and $6\,\mathrm{V}$ opposing each other, and resistors of $2\,\Omega$ and $4\,\Omega$. The voltage across the $4\,\Omega$ resistor is
    options:
      - '$6\,\mathrm{V}$'
      - '$9\,\mathrm{V}$'
      - '$3\,\mathrm{V}$'
      - '$14\,\mathrm{V}$'
    answer: 'A'
    solution: |-
      The loop rule gives $I = (15 - 6)/6 = 1.5\,\mathrm{A}$, so the voltage is $6\,\mathrm{V}$. Adding the emfs gives $14\,\mathrm{V}$.
  - key: wire-across-resistor
    topic: networks
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Resistors of $3\,\Omega$, $4\,\Omega$ and $5\,\Omega$ are in series with an ideal $24\,\mathrm{V}$ battery. A wire of negligible resistance is then connected across the $4\,\Omega$ resistor. The current in this wire is
    options:
      - '$1\,\mathrm{A}$'
      - '$2\,\mathrm{A}$'
      - '$3\,\mathrm{A}$'
      - 'zero'
    answer: 'C'
    solution: |-
      The wire brings both ends of the $4\,\Omega$ resistor to the same potential, so it carries the whole current, $24/(3 + 5) = 3\,\mathrm{A}$. No voltage is needed to drive a current through zero resistance.
  - key: two-batteries-shared-branch
    topic: networks
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The batteries in the circuit are ideal. The current in the middle branch is

      ![Three branches between two junctions: 14 V with 2 ohms on the left, 4 ohms alone in the middle, and 4 V with 4 ohms on the right. Both positive terminals face the upper junction](../figures/physics-two-loop-circuit.svg)
    options:
      - '$3.0\,\mathrm{A}$'
      - '$1.5\,\mathrm{A}$'
      - '$2.0\,\mathrm{A}$'
      - '$1.0\,\mathrm{A}$'
    answer: 'C'
    solution: |-
      Put the lower junction at zero and the upper one at $V$. The junction rule gives

      $$\frac{14 - V}{2} + \frac{4 - V}{4} = \frac V4$$

      So $V = 8\,\mathrm{V}$ and the current is $2.0\,\mathrm{A}$. Reversing the sign of the $4\,\mathrm{V}$ battery gives $1.5\,\mathrm{A}$.
  - key: voltmeter-loads-divider
    topic: networks
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Resistors of $2\,\mathrm{k\Omega}$ and $6\,\mathrm{k\Omega}$ are in series across an ideal $24\,\mathrm{V}$ supply. A voltmeter of resistance $12\,\mathrm{k\Omega}$ across the $6\,\mathrm{k\Omega}$ resistor reads
    options:
      - '$12\,\mathrm{V}$'
      - '$16\,\mathrm{V}$'
      - '$8\,\mathrm{V}$'
      - '$18\,\mathrm{V}$'
    answer: 'B'
    solution: |-
      The meter and the resistor together make $4\,\mathrm{k\Omega}$, so the reading is $24 \times 4/6 = 16\,\mathrm{V}$. An ideal voltmeter would read $18\,\mathrm{V}$.
  - key: shunted-metre-bridge
    topic: networks
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A metre bridge balances $60\,\mathrm{cm}$ from its left end. When $10\,\Omega$ is connected in parallel with the resistor in the left gap, the balance point moves to $50\,\mathrm{cm}$. The resistor in the left gap is
    options:
      - '$15\,\Omega$'
      - '$2\,\Omega$'
      - '$3.3\,\Omega$'
      - '$5\,\Omega$'
    answer: 'D'
    solution: |-
      With $X$ on the left and $Y$ on the right, $X/Y = 60/40$. Afterwards $10X/(10 + X) = Y = 2X/3$, so $10 + X = 15$ and $X = 5\,\Omega$. The right gap holds $3.3\,\Omega$.
  - key: capacitor-branch-steady
    topic: networks
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      An ideal $20\,\mathrm{V}$ battery drives current through $4\,\Omega$ and $6\,\Omega$ in series. A branch made of a $5\,\mathrm{\mu F}$ capacitor in series with $3\,\Omega$ is connected across the $6\,\Omega$ resistor. Find the steady charge on the capacitor in microcoulombs.
    answer: '60'
    solution: |-
      In the steady state the branch carries no current, so there is no drop across $3\,\Omega$. The capacitor has the voltage of the $6\,\Omega$ resistor, $12\,\mathrm{V}$, and holds $60\,\mathrm{\mu C}$.
  - key: one-lamp-removed
    topic: networks
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      Three identical lamps have constant resistance. Lamp P is in series with a parallel pair, Q and R, across an ideal battery. Lamp R is removed, leaving its branch open. Which statements are correct?
    options:
      - 'The current from the battery stays the same'
      - 'Lamp Q becomes brighter'
      - 'The total power falls by one quarter'
      - 'Lamp P becomes dimmer'
    answer: 'B, C, D'
    solution: |-
      With lamp resistance $r$, the total rises from $1.5r$ to $2r$, so the battery's current and power fall to $3/4$. The voltage across P falls from $2V/3$ to $V/2$, and that across Q rises from $V/3$ to $V/2$.
  - key: bridge-cross-current
    topic: networks
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In the network shown, A is held $10\,\mathrm{V}$ above B. The current in the resistor between C and D is

      ![Five resistors: A to C 2 ohms, C to B 4 ohms, A to D 4 ohms, D to B 2 ohms, and C to D 2 ohms](../figures/physics-bridge-circuit.svg)
    options:
      - '$\tfrac53\,\mathrm{A}$, from D to C'
      - '$\tfrac57\,\mathrm{A}$, from D to C'
      - '$\tfrac57\,\mathrm{A}$, from C to D'
      - '$\tfrac53\,\mathrm{A}$, from C to D'
    answer: 'C'
    solution: |-
      Put B at zero and C at $x$. By symmetry D is at $10 - x$. The junction rule at C gives

      $$\frac{10 - x}{2} = \frac x4 + \frac{2x - 10}{2}$$

      So C is at $40/7\,\mathrm{V}$ and D at $30/7\,\mathrm{V}$, and $5/7\,\mathrm{A}$ flows from C to D. Using the potentials found without the middle resistor gives $5/3\,\mathrm{A}$.
  - key: endless-ladder
    topic: networks
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The ladder shown continues without end. An ideal $18\,\mathrm{V}$ battery is connected across A and B. The current in the second $3\,\Omega$ resistor from the left is

      ![An endless ladder starting at A and B. Each section has 4 ohms along the top rail followed by 3 ohms across the rails](../figures/physics-resistor-ladder.svg)
    options:
      - '$\tfrac23\,\mathrm{A}$'
      - '$2\,\mathrm{A}$'
      - '$\tfrac29\,\mathrm{A}$'
      - '$\tfrac13\,\mathrm{A}$'
    answer: 'A'
    solution: |-
      Removing one section leaves the same ladder, so $R = 4 + 3R/(3 + R)$ and $R = 6\,\Omega$.

      The battery gives $3\,\mathrm{A}$, leaving $18 - 12 = 6\,\mathrm{V}$ across the first $3\,\Omega$ resistor. Each section divides the voltage by 3, so the second has $2\,\mathrm{V}$ and carries $2/3\,\mathrm{A}$.
  - key: tetrahedron-odd-edge
    topic: networks
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Six resistors form the edges of a tetrahedron ABCD. The edge AB is $3\,\Omega$, the edge CD is $12\,\Omega$, and the other four are $6\,\Omega$ each. The ratio of the resistance measured between A and B to that measured between C and D is
    options:
      - '$1 : 1$'
      - '$1 : 4$'
      - '$1 : 2$'
      - '$2 : 5$'
    answer: 'C'
    solution: |-
      With a supply across AB, C and D are at equal potentials and CD carries no current. Two $12\,\Omega$ paths in parallel with $3\,\Omega$ give $2\,\Omega$.

      Across CD it is AB that carries no current, and three $12\,\Omega$ paths give $4\,\Omega$. The ratio is $1 : 2$.
  - key: idle-battery
    topic: networks
    type: numeric
    difficulty: 4
    mode: standard
    stem: |-
      Three batteries are connected in parallel, positive terminals together, across a resistor $R$. Their emfs are $12\,\mathrm{V}$, $10\,\mathrm{V}$ and $8\,\mathrm{V}$, and their internal resistances are $1\,\Omega$, $2\,\Omega$ and $3\,\Omega$ respectively. For what $R$, in ohms, does the $8\,\mathrm{V}$ battery carry no current? Give one decimal place.
    answer: '1.6'
    solution: |-
      With no current in that battery, the common terminal voltage is $8\,\mathrm{V}$. The others supply $(12 - 8)/1 = 4\,\mathrm{A}$ and $(10 - 8)/2 = 1\,\mathrm{A}$. All $5\,\mathrm{A}$ passes through $R$, so $R = 8/5 = 1.6\,\Omega$.
  - key: network-power-limit
    topic: networks
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A $1\,\Omega$ resistor is in series with a parallel pair of $3\,\Omega$ and $6\,\Omega$. None of the three may dissipate more than $12\,\mathrm{W}$. The greatest power that the network can safely take is
    options:
      - '$36\,\mathrm{W}$'
      - '$54\,\mathrm{W}$'
      - '$27\,\mathrm{W}$'
      - '$18\,\mathrm{W}$'
    answer: 'C'
    solution: |-
      For a total current $I$, the pair carries $2I/3$ and $I/3$. The three powers are $I^2$, $4I^2/3$ and $2I^2/3$.

      The $3\,\Omega$ resistor reaches its limit first, at $I = 3\,\mathrm{A}$, when the total is $27\,\mathrm{W}$. Assuming that the series resistor is the hottest gives $36\,\mathrm{W}$.
  - key: prism-of-resistors
    topic: networks
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Two triangles, ABC and DEF, have a $6\,\Omega$ resistor on each side. Three $12\,\Omega$ resistors join A to D, B to E and C to F. The resistance between A and E is
    options:
      - '$8.0\,\Omega$'
      - '$6.5\,\Omega$'
      - '$9.0\,\Omega$'
      - '$4.0\,\Omega$'
    answer: 'B'
    solution: |-
      Put A at $V$ and E at $-V$. Swapping A with E, B with D and C with F leaves the network unchanged. So if B and C are at $x$ and $y$, then D and F are at $-x$ and $-y$.

      The junction rule gives $V + 2y = 5x$ at B and $V + x = 3y$ at C, so $x = 5V/13$ and $y = 6V/13$.

      The three currents leaving A add to $4V/13$. Dividing $2V$ by this gives $6.5\,\Omega$. Assuming that CF carries no current gives $8.0\,\Omega$.
  - key: grid-with-changed-link
    topic: networks
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An infinite square grid has a $6\,\Omega$ resistor on every link. The link between the neighbouring junctions A and B is replaced by a $12\,\Omega$ resistor. The resistance between A and B is now
    options:
      - '$2.4\,\Omega$'
      - '$3\,\Omega$'
      - '$6\,\Omega$'
      - '$4\,\Omega$'
    answer: 'D'
    solution: |-
      In the uniform grid, a current $I$ fed in at A sends $I/4$ along AB, and drawing $I$ out at B adds another $I/4$. So the resistance is half that of a link, $3\,\Omega$.

      This is the $6\,\Omega$ link in parallel with the rest, so the rest is $6\,\Omega$. With the new link, $6 \times 12/18 = 4\,\Omega$. Forgetting to remove the old link gives $2.4\,\Omega$.
  - key: best-load-across-bridge
    topic: networks
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An ideal $36\,\mathrm{V}$ battery is connected across A and B. The resistors AC, CB, AD and DB are $3\,\Omega$, $6\,\Omega$, $12\,\Omega$ and $6\,\Omega$. A variable resistor joins C and D. The greatest power that it can be made to dissipate is
    options:
      - '$5.4\,\mathrm{W}$'
      - '$6\,\mathrm{W}$'
      - '$12\,\mathrm{W}$'
      - '$24\,\mathrm{W}$'
    answer: 'B'
    solution: |-
      With B at zero and a current $I$ from C to D, the junction rule gives $V_C = 24 - 2I$ and $V_D = 12 + 4I$.

      So $V_{CD} = 12 - 6I$, like a $12\,\mathrm{V}$ cell with $6\,\Omega$ inside. The power $I(12 - 6I)$ is greatest at $I = 1\,\mathrm{A}$, where it is $6\,\mathrm{W}$. Assuming that $12\,\mathrm{V}$ stays across a $6\,\Omega$ load gives $24\,\mathrm{W}$.
  - key: hexagon-with-spokes
    topic: networks
    type: numeric
    difficulty: 5
    mode: standard
    stem: |-
      Twelve $20\,\Omega$ resistors form the six sides of a hexagon and the six spokes from its corners to a junction O at its centre. Find the resistance, in ohms, between O and one corner.
    answer: '9'
    solution: |-
      Put O at zero and that corner at $V$. By symmetry its two neighbours are at $x$, the next two at $y$ and the opposite corner at $z$.

      The junction rule gives $3z = 2y$, $3y = x + z$ and $3x = V + y$. So $y = 3x/7$ and $x = 7V/18$.

      The current entering is $[V + 2(V - x)]/20 = V/9$, so the resistance is $9\,\Omega$.
  - key: loaded-slider
    topic: networks
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A uniform $120\,\Omega$ rheostat has its two ends across an ideal $24\,\mathrm{V}$ supply. An $80\,\Omega$ load is connected between the slider and one end, and the slider is set so that the load has $12\,\mathrm{V}$ across it. What fraction of the supply's power reaches the load?
    options:
      - '$1/4$'
      - '$3/8$'
      - '$3/14$'
      - '$1/2$'
    answer: 'A'
    solution: |-
      Let the part across the load be $x$. For half the voltage, $80x/(80 + x) = 120 - x$. So $x^2 + 40x - 9600 = 0$ and $x = 80\,\Omega$.

      The supply sees $40 + 40 = 80\,\Omega$ and gives $7.2\,\mathrm{W}$. The load takes $12^2/80 = 1.8\,\mathrm{W}$, or one quarter. Assuming that $x = 60\,\Omega$ has $12\,\mathrm{V}$ across it leads to $3/14$.
  - key: charge-through-torch
    topic: conduction
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      A torch bulb carries a steady current of $0.3\,\mathrm{A}$ for 2 minutes. The charge that passes through it is
    options:
      - '$400\,\mathrm{C}$'
      - '$0.6\,\mathrm{C}$'
      - '$18\,\mathrm{C}$'
      - '$36\,\mathrm{C}$'
    answer: 'D'
    solution: |-
      $Q = It = 0.3 \times 120 = 36\,\mathrm{C}$. Leaving the time in minutes gives $0.6\,\mathrm{C}$.
  - key: alloy-for-standard-resistor
    topic: conduction
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      A laboratory's standard resistors are wound from manganin wire because its resistivity
    options:
      - 'is lower than that of pure copper'
      - 'is proportional to the current in it'
      - 'falls steeply as its temperature rises'
      - 'hardly changes with temperature'
    answer: 'D'
    solution: |-
      Manganin has a very small temperature coefficient, so the resistance keeps its marked value when the current or the room warms the wire.
  - key: cell-under-load
    topic: cells
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      An ideal voltmeter across a cell reads $1.5\,\mathrm{V}$. It reads $1.2\,\mathrm{V}$ when a $6\,\Omega$ resistor is also connected across the cell. The internal resistance of the cell is
    options:
      - '$7.5\,\Omega$'
      - '$1.2\,\Omega$'
      - '$0.3\,\Omega$'
      - '$1.5\,\Omega$'
    answer: 'D'
    solution: |-
      The current is $1.2/6 = 0.2\,\mathrm{A}$, and $0.3\,\mathrm{V}$ is lost inside. So $r = 0.3/0.2 = 1.5\,\Omega$. Finding the current from the emf gives $1.2\,\Omega$.
  - key: motor-winding-temperature
    topic: conduction
    type: single
    difficulty: 3
    mode: ncert
    stem: |-
      A fan's winding has a resistance of $50\,\Omega$ at $25\,\mathrm{{}^\circ C}$ and $59\,\Omega$ after running. Its temperature coefficient, referred to $25\,\mathrm{{}^\circ C}$, is $0.004\,\mathrm{K^{-1}}$. Its running temperature is
    options:
      - '$295\,\mathrm{{}^\circ C}$'
      - '$45\,\mathrm{{}^\circ C}$'
      - '$70\,\mathrm{{}^\circ C}$'
      - '$63\,\mathrm{{}^\circ C}$'
    answer: 'C'
    solution: |-
      The rise is $\Delta R/(R_0\alpha) = 9/0.2 = 45\,\mathrm{K}$. Adding the starting temperature gives $70\,\mathrm{{}^\circ C}$.
