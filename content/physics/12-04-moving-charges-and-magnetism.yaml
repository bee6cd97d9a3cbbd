name: Moving Charges and Magnetism
class: 12
examUnits: [Magnetic effects of current and magnetism]
streams: [JEE, NEET, MHTCET]
topics:
  - key: fields
    name: Magnetic fields of currents
    remedy: |-
      Students add the fields of the parts of a wire without checking their directions. Split the wire into arcs and straight pieces, and mark each field as into or out of the page by the right-hand rule. A straight piece whose line passes through the point contributes nothing.
  - key: forces
    name: Forces on charges, wires and coils
    remedy: |-
      Typical errors are forgetting to reverse the force on a negative charge and measuring a coil's angle from its plane. Work out $\vec v \times \vec B$ first and then apply the sign of the charge. For torque use the angle between the field and the normal to the coil, and remember that a magnetic force never changes a particle's speed.
note: |-
  ### Fields of currents

  - Point the right thumb along a current; the fingers curl along its field.
  - Use the Biot-Savart law for arcs and short wires, and Ampere's law for long wires, cylinders and solenoids.
  - Inside a wire with uniform current density $B \propto r$; outside it $B \propto 1/r$.

  ### Moving charges

  - The magnetic force is perpendicular to the velocity, so it does **no work**.
  - A velocity across a uniform field gives a circle whose period does not depend on the speed. An added component along the field gives a helix.
  - In crossed fields, a charge with speed $E/B$ can pass undeflected.

  ### Wires and coils

  - In a uniform field, a bent wire feels the same force as a straight wire joining its ends. A closed loop feels no net force.
  - Parallel currents **attract** and opposite currents repel.
  - A galvanometer becomes an ammeter with a small parallel shunt, and a voltmeter with a large series resistance.
formulas:
  - key: lorentz-force
    name: Lorentz force
    expression: '$$\vec F = q(\vec E + \vec v \times \vec B)$$'
    note: 'Keep the sign of $q$. On a straight wire in a uniform field, the force is $I\vec l \times \vec B$.'
  - key: radius-in-a-magnetic-field
    name: Radius in a magnetic field
    expression: '$$r = \frac{mv}{qB}$$'
    note: '$v$ is the speed perpendicular to a uniform field. The period is $2\pi m/(qB)$.'
  - key: field-of-a-long-straight-wire
    name: Field of a long straight wire
    expression: '$$B = \frac{\mu_0I}{2\pi r}$$'
    note: 'At distance $r$ from the wire, with $\mu_0 = 4\pi \times 10^{-7}\,\mathrm{T\,m\,A^{-1}}$.'
  - key: field-at-the-centre-of-an-arc
    name: Field at the centre of an arc
    expression: '$$B = \frac{\mu_0I\theta}{4\pi R}$$'
    note: 'The arc has radius $R$ and angle $\theta$ in radians. A full turn gives $\mu_0I/(2R)$.'
  - key: field-in-a-long-solenoid
    name: Field in a long solenoid
    expression: '$$B = \mu_0nI$$'
    note: '$n$ is the number of turns per unit length. Holds well inside an air-cored solenoid.'
  - key: force-between-parallel-wires
    name: Force between parallel wires
    expression: '$$\frac Fl = \frac{\mu_0I_1I_2}{2\pi d}$$'
    note: 'Force per unit length on long wires a distance $d$ apart.'
  - key: torque-on-a-coil
    name: Torque on a coil
    expression: '$$\tau = NIAB\sin\theta$$'
    note: '$N$ turns of area $A$, with $\theta$ between the normal and the uniform field.'
  - key: ammeter-shunt
    name: Ammeter shunt
    expression: '$$S = \frac{I_gG}{I - I_g}$$'
    note: 'Gives a range $I$ to a galvanometer of resistance $G$ and full-scale current $I_g$.'
questions:
  - key: electron-deflection
    topic: forces
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      An electron moves along the positive $x$-axis in a magnetic field directed along the positive $y$-axis. With right-handed axes, the force on it is along the
    options:
      - 'positive $y$-axis'
      - 'negative $z$-axis'
      - 'positive $z$-axis'
      - 'negative $y$-axis'
    answer: 'B'
    solution: |-
      $\vec v \times \vec B$ is along $\hat i \times \hat j = \hat k$. The charge is negative, so the force is along $-\hat k$.
  - key: between-opposite-currents
    topic: fields
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Two long parallel wires $20\,\mathrm{cm}$ apart carry $6\,\mathrm{A}$ and $9\,\mathrm{A}$ in opposite directions. With $\mu_0 = 4\pi \times 10^{-7}$ SI units, find the magnitude of their field midway between them, in microtesla.
    answer: '30'
    solution: |-
      At $0.1\,\mathrm{m}$, $\mu_0I/(2\pi r)$ gives $12\,\mathrm{\mu T}$ and $18\,\mathrm{\mu T}$. Between opposite currents the fields point the same way, so the total is $30\,\mathrm{\mu T}$.
  - key: two-semicircles
    topic: fields
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The loop shown has two semicircles of radii $R$ and $2R$, centred on O, and carries a current $I$. The field at O is

      ![A loop of two concentric semicircles on the same side of O, joined by radial pieces. The current is clockwise in the outer arc and anticlockwise in the inner arc](../figures/physics-semicircular-loop.svg)
    options:
      - '$\dfrac{\mu_0I}{8R}$, into the page'
      - '$\dfrac{\mu_0I}{8R}$, out of the page'
      - '$\dfrac{3\mu_0I}{8R}$, out of the page'
      - '$\dfrac{3\mu_0I}{8R}$, into the page'
    answer: 'B'
    solution: |-
      The straight pieces give no field at O. The inner arc gives $\mu_0I/(4R)$ out of the page and the outer gives $\mu_0I/(8R)$ into it. The net field is $\mu_0I/(8R)$ out of the page.
  - key: galvanometer-to-voltmeter
    topic: forces
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A galvanometer of resistance $80\,\Omega$ gives full-scale deflection at $5\,\mathrm{mA}$. To make it a voltmeter of range $3\,\mathrm{V}$, connect
    options:
      - '$520\,\Omega$ in parallel'
      - '$600\,\Omega$ in series'
      - '$520\,\Omega$ in series'
      - '$680\,\Omega$ in series'
    answer: 'C'
    solution: |-
      The total resistance must be $3/0.005 = 600\,\Omega$. The coil supplies $80\,\Omega$, so $520\,\Omega$ goes in series.
  - key: ions-in-spectrometer
    topic: forces
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The ions $\ce{He+}$ (mass $4\,\mathrm{u}$) and $\ce{O^2+}$ (mass $16\,\mathrm{u}$) are accelerated from rest through the same voltage. They enter a uniform magnetic field at right angles. The ratio of the radius of the helium ion's path to that of the oxygen ion's is
    options:
      - '$1 : 2$'
      - '$1 : 1$'
      - '$\sqrt2 : 1$'
      - '$1 : \sqrt2$'
    answer: 'D'
    solution: |-
      The momentum is $\sqrt{2mqV}$, so $r = p/(qB) \propto \sqrt{m/q}$. The ratio is $\sqrt4 : \sqrt8 = 1 : \sqrt2$. Equal speeds would give $1 : 2$, and equal energies $1 : 1$.
  - key: square-loop-near-wire
    topic: forces
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A square loop of side $10\,\mathrm{cm}$ carries $5\,\mathrm{A}$. A long wire in its plane carries $20\,\mathrm{A}$, parallel to the nearest side and $10\,\mathrm{cm}$ from it, in the same direction as the current in that side. With $\mu_0 = 4\pi \times 10^{-7}$ SI units, the net force on the loop is
    options:
      - '$20\,\mathrm{\mu N}$, towards the wire'
      - '$30\,\mathrm{\mu N}$, towards the wire'
      - '$10\,\mathrm{\mu N}$, towards the wire'
      - '$10\,\mathrm{\mu N}$, away from the wire'
    answer: 'C'
    solution: |-
      From $F = \mu_0I_1I_2l/(2\pi d)$, the near side is attracted with $20\,\mathrm{\mu N}$ and the far side is repelled with $10\,\mathrm{\mu N}$. The forces on the other two sides cancel, leaving $10\,\mathrm{\mu N}$ towards the wire.
  - key: field-within-pipe-wall
    topic: fields
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A long, straight copper pipe has inner radius $a$ and outer radius $3a$. It carries a current along its length, spread uniformly over its cross-section. The ratio of the field at $2a$ from the axis to that at $4a$ is
    options:
      - '$3 : 4$'
      - '$2 : 1$'
      - '$8 : 9$'
      - '$1 : 1$'
    answer: 'A'
    solution: |-
      A circle of radius $2a$ encloses a fraction $(4 - 1)/(9 - 1) = 3/8$ of the current. By Ampere's law $B \propto I_{\text{in}}/r$, so the ratio is $(3/16) : (1/4) = 3 : 4$. Treating the pipe as solid gives $8 : 9$.
  - key: crossing-two-field-strips
    topic: forces
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A magnetic field is $B\hat k$ for $0 < x < d$ and $-2B\hat k$ for $x > d$. A particle of mass $m$ and charge $q > 0$ enters at the origin along the positive $x$-axis with speed $2qBd/m$. How long does it spend in the region $x > d$ before first leaving it?
    options:
      - '$\dfrac{2\pi m}{3qB}$'
      - '$\dfrac{\pi m}{2qB}$'
      - '$\dfrac{\pi m}{3qB}$'
      - '$\dfrac{4\pi m}{3qB}$'
    answer: 'A'
    solution: |-
      In the strip the radius is $2d$, so the particle turns through $\sin^{-1}(1/2) = 30^\circ$ towards negative $y$.

      Beyond it the particle turns the other way: $30^\circ$ back to the $x$-direction, and $90^\circ$ more to its greatest $x$. The return is symmetric, so it turns through $240^\circ$ in all.

      With $\omega = 2qB/m$, the time is $(4\pi/3)/\omega = 2\pi m/(3qB)$. Missing the reversal of the field gives a turn of $120^\circ$ and half this time.
