name: Electromagnetic Induction
class: 12
examUnits: [Electromagnetic induction and alternating currents]
streams: [JEE, NEET, MHTCET]
topics:
  - key: faraday
    name: Faraday's and Lenz's laws
    remedy: |-
      Students make the induced field oppose the applied field instead of the change in flux. State the direction of the flux, decide whether it is growing or shrinking, and choose the current that resists that change. Include the number of turns, and note that induced charge does not depend on the time taken.
  - key: motional
    name: Motional emf
    remedy: |-
      The formula $Blv$ is often used with a length or velocity that is not perpendicular, or with the tip speed of a rotating rod. Use only mutually perpendicular components, and $\tfrac12 B\omega l^2$ for rotation about an end. Replace the rod by a cell, solve the circuit and then find the force $BIl$.
  - key: inductance
    name: Self and mutual inductance
    remedy: |-
      Students link the induced emf to the current rather than to its rate of change. Use $L\,dI/dt$ for emf and $\tfrac12 LI^2$ for energy. For mutual inductance, send the current through whichever coil gives the simpler field, since $M$ is the same both ways.
note: |-
  ### Induced emf

  - Flux changes when the field, the area or the angle changes. Only a **changing** flux induces an emf in a loop.
  - The induced current opposes the change that causes it. This is Lenz's law, a result of energy conservation.
  - A faster change gives a larger emf but the same total charge.

  ### Moving conductors

  - A rod that cuts field lines acts as a cell. Its positive end is the one towards which $\vec v \times \vec B$ points.
  - On rails closed by a resistance $R$, it feels a drag $B^2l^2v/R$. The work done against this drag becomes heat.
  - In a generator, the emf is greatest when the flux through the coil is zero.

  ### Inductance

  - Inductance depends on geometry and on the core. For a solenoid of fixed size it varies as $N^2$.
  - The current in an inductor cannot jump. An ideal inductor with a steady current has no voltage across it, but it stores energy.
formulas:
  - key: magnetic-flux
    name: Magnetic flux
    expression: '$$\Phi = BA\cos\theta$$'
    note: '$\theta$ is the angle between a uniform field and the normal to a flat area $A$.'
  - key: faradays-law
    name: Faraday's law
    expression: '$$\varepsilon = -N\frac{d\Phi}{dt}$$'
    note: '$\Phi$ is the flux through each of $N$ turns. The minus sign expresses Lenz''s law.'
  - key: induced-charge
    name: Induced charge
    expression: '$$q = \frac{N\lvert\Delta\Phi\rvert}{R}$$'
    note: '$R$ is the total resistance of the circuit. The time taken does not matter.'
  - key: motional-emf
    name: Motional emf
    expression: '$$\varepsilon = Blv$$'
    note: 'For mutually perpendicular field, length and velocity. A rod turning about one end gives $\tfrac12 B\omega l^2$.'
  - key: emf-of-a-generator
    name: Emf of a generator
    expression: '$$\varepsilon = NBA\omega\sin\omega t$$'
    note: 'The coil turns at $\omega$ about an axis across the field, with its normal along the field at $t = 0$.'
  - key: inductance-of-a-solenoid
    name: Inductance of a solenoid
    expression: '$$L = \frac{\mu_0N^2A}{l}$$'
    note: 'For a long air-cored solenoid with $N$ turns, area $A$ and length $l$.'
  - key: mutually-induced-emf
    name: Mutually induced emf
    expression: '$$\varepsilon_2 = -M\frac{dI_1}{dt}$$'
    note: '$M$ is the mutual inductance. A coil''s own current induces $-L\,dI/dt$.'
  - key: energy-of-an-inductor
    name: Energy of an inductor
    expression: '$$U = \tfrac12 LI^2$$'
    note: 'Stored in the magnetic field, with energy density $B^2/(2\mu_0)$ in vacuum.'
questions:
  - key: ring-in-fading-field
    topic: faraday
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A copper ring lies in the plane of the page, in a magnetic field that points into the page and is getting weaker. The induced current is
    options:
      - 'clockwise, making a field into the page inside the ring'
      - 'anticlockwise, making a field into the page inside the ring'
      - 'anticlockwise, making a field out of the page inside the ring'
      - 'clockwise, making a field out of the page inside the ring'
    answer: 'A'
    solution: |-
      The flux into the page is falling, so the induced current adds flux into the page. By the right-hand rule it is clockwise. It opposes the change, not the field.
  - key: quadratic-flux
    topic: faraday
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      The flux through each turn of a 50-turn coil is $\Phi = (4t^2 + 6t)\,\mathrm{mWb}$, with $t$ in seconds. Find the magnitude of the induced emf at $t = 3\,\mathrm{s}$, in volts, to one decimal place.
    answer: '1.5'
    solution: |-
      $d\Phi/dt = 8t + 6 = 30\,\mathrm{mWb\,s^{-1}}$ at that instant. The emf is $50 \times 0.030 = 1.5\,\mathrm{V}$.
  - key: rod-pulled-on-rails
    topic: motional
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Rod PQ slides at $5\,\mathrm{m\,s^{-1}}$ on rails $0.6\,\mathrm{m}$ apart in a uniform field of $0.4\,\mathrm{T}$ into the page, as shown. The rod and rails have negligible resistance. The current in the rod is

      ![A rod with P at the top and Q at the bottom moves right on two rails joined on the left by 3 ohms, in a field into the page](../figures/physics-rod-on-rails.svg)
    options:
      - '$0.4\,\mathrm{A}$, from Q to P'
      - '$0.4\,\mathrm{A}$, from P to Q'
      - '$1.2\,\mathrm{A}$, from Q to P'
      - '$1.2\,\mathrm{A}$, from P to Q'
    answer: 'A'
    solution: |-
      The emf is $Blv = 1.2\,\mathrm{V}$, so the current is $0.4\,\mathrm{A}$. The flux into the page is growing, so the current is anticlockwise, from Q to P in the rod.
  - key: coil-energy-from-emf
    topic: inductance
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An emf of $12\,\mathrm{V}$ is induced in a coil while its current rises steadily from $1\,\mathrm{A}$ to $4\,\mathrm{A}$ in $0.1\,\mathrm{s}$. The energy stored in the coil at $4\,\mathrm{A}$ is
    options:
      - '$1.8\,\mathrm{J}$'
      - '$0.8\,\mathrm{J}$'
      - '$3.2\,\mathrm{J}$'
      - '$6.4\,\mathrm{J}$'
    answer: 'C'
    solution: |-
      $L = 12/30 = 0.4\,\mathrm{H}$, so $U = \tfrac12 \times 0.4 \times 4^2 = 3.2\,\mathrm{J}$. Squaring the change of current gives $1.8\,\mathrm{J}$.
  - key: coil-around-solenoid
    topic: inductance
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A long air-cored solenoid has 2000 turns per metre and a cross-section of $5\,\mathrm{cm^{2}}$. A 100-turn coil of area $20\,\mathrm{cm^{2}}$ surrounds its middle coaxially. With $\mu_0 = 4\pi \times 10^{-7}$ SI units, their mutual inductance is
    options:
      - '$160\pi\,\mathrm{\mu H}$'
      - '$0.4\pi\,\mathrm{\mu H}$'
      - '$120\pi\,\mathrm{\mu H}$'
      - '$40\pi\,\mathrm{\mu H}$'
    answer: 'D'
    solution: |-
      The field $\mu_0nI$ exists only inside the solenoid, so the area that counts is $5\,\mathrm{cm^{2}}$. Then $M = \mu_0nNA = 4\pi \times 10^{-5}\,\mathrm{H}$. Using the area of the outer coil gives $160\pi\,\mathrm{\mu H}$.
  - key: rod-with-offset-pivot
    topic: motional
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A metal rod $1.0\,\mathrm{m}$ long turns at $20\,\mathrm{rad\,s^{-1}}$ about a perpendicular axis $0.2\,\mathrm{m}$ from one end. A uniform field of $0.5\,\mathrm{T}$ is parallel to the axis. The potential difference between the ends of the rod is
    options:
      - '$3.4\,\mathrm{V}$'
      - '$1.8\,\mathrm{V}$'
      - '$3.0\,\mathrm{V}$'
      - '$5.0\,\mathrm{V}$'
    answer: 'C'
    solution: |-
      Each end differs from the pivot by $\tfrac12 B\omega r^2$, that is by $3.2\,\mathrm{V}$ and $0.2\,\mathrm{V}$. Both differences have the same sign, so the ends differ by $3.0\,\mathrm{V}$. Adding them gives $3.4\,\mathrm{V}$.
  - key: loop-coasts-into-field
    topic: motional
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A square loop of side $0.2\,\mathrm{m}$, mass $20\,\mathrm{g}$ and resistance $0.1\,\Omega$ slides on a smooth table at $3\,\mathrm{m\,s^{-1}}$. It crosses a strip $0.5\,\mathrm{m}$ wide in which there is a vertical field of $0.5\,\mathrm{T}$, moving straight across with its front side parallel to the edges. Neglecting self-inductance, its speed after leaving the strip is
    options:
      - '$0.5\,\mathrm{m\,s^{-1}}$'
      - '$1.0\,\mathrm{m\,s^{-1}}$'
      - '$2.0\,\mathrm{m\,s^{-1}}$'
      - '$3.0\,\mathrm{m\,s^{-1}}$'
    answer: 'B'
    solution: |-
      While the flux changes, $mv\,dv/dx = -B^2l^2v/R$. Over a distance $l$ the speed falls by $B^2l^3/(mR) = 1.0\,\mathrm{m\,s^{-1}}$.

      This happens once on entering and once on leaving, with no drag while the loop is wholly inside. The final speed is $1.0\,\mathrm{m\,s^{-1}}$. The force opposes the motion both times.
  - key: ring-with-diameter-wire
    topic: faraday
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A ring enclosing $0.6\,\mathrm{m^{2}}$ is made of two semicircular wires of resistances $1\,\Omega$ and $4\,\Omega$. A straight $1\,\Omega$ wire along a diameter connects their two joints. A uniform field perpendicular to the ring grows at $3\,\mathrm{T\,s^{-1}}$. Neglecting self-inductance, the current in the straight wire is
    options:
      - '$0.27\,\mathrm{A}$'
      - 'zero'
      - '$0.50\,\mathrm{A}$'
      - '$0.30\,\mathrm{A}$'
    answer: 'D'
    solution: |-
      Each half encloses $0.3\,\mathrm{m^{2}}$ and has an emf of $0.9\,\mathrm{V}$, in the same sense. With currents $I_1$ and $I_2$ in the arcs, the straight wire carries $I_1 - I_2$.

      The loop rule gives $2I_1 - I_2 = 0.9$ and $5I_2 - I_1 = 0.9$. So $I_1 = 0.6\,\mathrm{A}$ and $I_2 = 0.3\,\mathrm{A}$, and the wire carries $0.30\,\mathrm{A}$. It would carry none only if the arcs had equal resistances.
  - key: rewound-solenoid
    topic: inductance
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      The number of turns and the length of a long air-cored solenoid are both tripled, with its cross-section unchanged. Its self-inductance is multiplied by
    options:
      - '$27$'
      - '$3$'
      - '$9$'
      - '$1$'
    answer: 'B'
    solution: |-
      $L \propto N^2/l$, so the factor is $9/3 = 3$. Ignoring the change of length gives 9.
  - key: flipped-search-coil
    topic: faraday
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      A coil of 40 turns and area $25\,\mathrm{cm^{2}}$ is in a circuit of total resistance $8\,\Omega$. Its plane is perpendicular to a field of $0.2\,\mathrm{T}$. The charge that flows when it is turned through $180^\circ$ about a diameter is
    options:
      - 'zero'
      - '$40\,\mathrm{mC}$'
      - '$5\,\mathrm{mC}$'
      - '$2.5\,\mathrm{mC}$'
    answer: 'C'
    solution: |-
      The flux reverses, so $q = 2NBA/R = 0.04/8\,\mathrm{C} = 5\,\mathrm{mC}$. A quarter turn would give $2.5\,\mathrm{mC}$.
  - key: partly-coupled-coils
    topic: inductance
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      Coils of self-inductance $20\,\mathrm{mH}$ and $45\,\mathrm{mH}$ have a coefficient of coupling of $0.6$. The current in the first changes at $50\,\mathrm{A\,s^{-1}}$. The emf induced in the second, which is open, is
    options:
      - '$0.90\,\mathrm{V}$'
      - '$0.60\,\mathrm{V}$'
      - '$1.50\,\mathrm{V}$'
      - '$1.35\,\mathrm{V}$'
    answer: 'A'
    solution: |-
      $M = k\sqrt{L_1L_2} = 0.6 \times 30 = 18\,\mathrm{mH}$. The emf is $0.018 \times 50 = 0.90\,\mathrm{V}$. Perfect coupling would give $1.50\,\mathrm{V}$.
  - key: generator-at-partial-flux
    topic: faraday
    type: single
    difficulty: 4
    mode: mhtcet
    stem: |-
      A generator's coil turns steadily in a uniform field and has a peak emf of $50\,\mathrm{V}$. When the flux through it is $60\%$ of its maximum, the magnitude of the emf is
    options:
      - '$32\,\mathrm{V}$'
      - '$30\,\mathrm{V}$'
      - '$20\,\mathrm{V}$'
      - '$40\,\mathrm{V}$'
    answer: 'D'
    solution: |-
      The flux varies as $\cos\omega t$ and the emf as $\sin\omega t$. With $\cos\omega t = 0.6$, the emf is $50 \times 0.8 = 40\,\mathrm{V}$. Taking it as proportional to the flux gives $30\,\mathrm{V}$.
