name: Electric Charges and Fields
class: 12
examUnits: [Electrostatics]
streams: [JEE, NEET, MHTCET]
topics:
  - key: coulomb
    name: Coulomb's law, fields and dipoles
    remedy: |-
      Students add the magnitudes of forces or fields that point in different directions. Draw each vector at the point first, away from positive charges and towards negative ones, and then add components. Convert centimetres and microcoulombs before squaring, and remember that a dipole's field falls as $1/r^3$.
  - key: gauss
    name: Flux and Gauss's law
    remedy: |-
      Zero flux is often taken to mean zero field, and the angle is measured from the surface instead of its normal. Only enclosed charge decides the net flux, though every charge contributes to the field. Take $E$ outside the integral only when symmetry makes it constant over the surface.
note: |-
  ### Charge and field

  - Charge is conserved and comes in multiples of $e = 1.6 \times 10^{-19}\,\mathrm{C}$.
  - Forces and fields from several charges add as **vectors**.
  - Field lines run from positive to negative charge. They never cross or form closed loops.

  ### Dipoles

  - The moment points from the negative charge to the positive one.
  - Far away, the axial field is twice the equatorial field at the same distance, and opposite to it in direction.
  - A uniform field can exert a torque on a dipole but no net force.

  ### Gauss's law

  - The net flux through a closed surface depends only on the charge **inside** it.
  - Choose a sphere, cylinder or box to match the symmetry.
  - The field falls as $1/r^2$ for a point charge and $1/r$ for a long line. It is uniform for a large sheet.
  - Inside a uniformly charged shell the field is zero. Inside a uniformly charged solid sphere it is proportional to $r$.
formulas:
  - key: coulombs-law
    name: Coulomb's law
    expression: '$$F = \frac{kq_1q_2}{r^2}$$'
    note: 'For point charges at rest in vacuum, with $k = 1/(4\pi\varepsilon_0) = 9 \times 10^9\,\mathrm{N\,m^{2}\,C^{-2}}$.'
  - key: axial-field-of-a-dipole
    name: Axial field of a dipole
    expression: '$$E = \frac{2kp}{r^3}$$'
    note: '$p$ is the dipole moment and $r$ is much larger than the dipole. The equatorial field is $kp/r^3$.'
  - key: torque-on-a-dipole
    name: Torque on a dipole
    expression: '$$\vec\tau = \vec p \times \vec E$$'
    note: 'In a uniform field $\vec E$. The torque turns $\vec p$ towards the field.'
  - key: field-on-the-axis-of-a-ring
    name: Field on the axis of a ring
    expression: '$$E = \frac{kQx}{(R^2 + x^2)^{3/2}}$$'
    note: 'At $x$ from the centre of a ring of radius $R$ with uniform charge $Q$.'
  - key: gausss-law
    name: Gauss's law
    expression: '$$\oint \vec E \cdot d\vec A = \frac{q_{\text{in}}}{\varepsilon_0}$$'
    note: 'For any closed surface enclosing net charge $q_{\text{in}}$, with $d\vec A$ pointing outwards.'
  - key: field-of-a-long-line-of-charge
    name: Field of a long line of charge
    expression: '$$E = \frac{\lambda}{2\pi\varepsilon_0 r}$$'
    note: '$\lambda$ is the charge per unit length and $r$ the distance from the line.'
  - key: field-of-a-large-sheet
    name: Field of a large sheet
    expression: '$$E = \frac{\sigma}{2\varepsilon_0}$$'
    note: '$\sigma$ is the charge per unit area of a thin sheet. Just outside a conductor the field is $\sigma/\varepsilon_0$.'
questions:
  - key: flux-with-outside-charge
    topic: gauss
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A closed surface encloses charges $+5q$ and $-2q$. A charge $+4q$ lies just outside it. The net outward electric flux through the surface is
    options:
      - '$11q/\varepsilon_0$'
      - '$-q/\varepsilon_0$'
      - '$7q/\varepsilon_0$'
      - '$3q/\varepsilon_0$'
    answer: 'D'
    solution: |-
      Only the net enclosed charge, $3q$, counts. Field lines of the outside charge that enter the surface also leave it.
  - key: spheres-touched
    topic: coulomb
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Two identical small metal spheres with charges $+7q$ and $-q$ attract with a force $F$. They are touched together and returned to their positions, far apart compared with their size. They now
    options:
      - 'repel with $9F/7$'
      - 'attract with $9F/7$'
      - 'repel with $16F/7$'
      - 'repel with $36F/7$'
    answer: 'A'
    solution: |-
      The net charge $6q$ is shared equally. The magnitude of the product changes from $7q^2$ to $9q^2$, and like charges repel. Ignoring the sign when sharing gives $16F/7$.
  - key: midpoint-field
    topic: coulomb
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Point charges of $+4\,\mathrm{nC}$ and $-2\,\mathrm{nC}$ are $60\,\mathrm{cm}$ apart in vacuum. With $1/(4\pi\varepsilon_0) = 9 \times 10^9$ SI units, find the magnitude of the field midway between them in $\mathrm{N\,C^{-1}}$.
    answer: '600'
    solution: |-
      At $0.3\,\mathrm{m}$ the fields are $400$ and $200\,\mathrm{N\,C^{-1}}$. Both point towards the negative charge, so they add to $600\,\mathrm{N\,C^{-1}}$.
  - key: tilted-card-flux
    topic: gauss
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A flat card of area $0.04\,\mathrm{m^{2}}$ lies in a uniform field of $500\,\mathrm{N\,C^{-1}}$, with its plane at $30^\circ$ to the field. The magnitude of the flux through it is
    options:
      - '$40\,\mathrm{N\,m^{2}\,C^{-1}}$'
      - '$10\,\mathrm{N\,m^{2}\,C^{-1}}$'
      - '$20\,\mathrm{N\,m^{2}\,C^{-1}}$'
      - '$17\,\mathrm{N\,m^{2}\,C^{-1}}$'
    answer: 'B'
    solution: |-
      The normal makes $60^\circ$ with the field, so the flux is $500 \times 0.04 \times \cos 60^\circ = 10\,\mathrm{N\,m^{2}\,C^{-1}}$. Using $\cos 30^\circ$ gives 17.
  - key: dipole-two-points
    topic: coulomb
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A short dipole produces a field $\vec E$ at a point on its axis at distance $r$. Its field at a point on its equatorial plane at distance $r/2$ is
    options:
      - '$-8\vec E$'
      - '$4\vec E$'
      - '$-2\vec E$'
      - '$-4\vec E$'
    answer: 'D'
    solution: |-
      On the axis $\vec E = 2k\vec p/r^3$. On the equatorial plane the field is $-k\vec p/(r/2)^3 = -8k\vec p/r^3 = -4\vec E$. An inverse-square law would give $-2\vec E$.
  - key: hexagon-one-reversed
    topic: coulomb
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Five corners of a regular hexagon of side $a$ each hold a charge $+q$, and the sixth holds $-2q$. With $k = 1/(4\pi\varepsilon_0)$, the field at the centre is
    options:
      - '$3kq/a^2$, towards the sixth corner'
      - '$2kq/a^2$, towards the sixth corner'
      - '$3kq/a^2$, away from the sixth corner'
      - '$kq/a^2$, towards the sixth corner'
    answer: 'A'
    solution: |-
      Two pairs of opposite corners cancel. The charge $-2q$ gives $2kq/a^2$ towards itself, and the $+q$ opposite gives $kq/a^2$ in the same direction. The total is $3kq/a^2$.
  - key: sphere-with-graded-charge
    topic: gauss
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A ball of radius $R$ has a charge density proportional to the distance from its centre. Take the permittivity as $\varepsilon_0$ everywhere. At what distance from the centre, outside the ball, is the field as strong as it is at $R/3$ from the centre?
    options:
      - '$\sqrt3R$'
      - '$3\sqrt3R$'
      - '$3R$'
      - '$9R$'
    answer: 'C'
    solution: |-
      The charge within radius $r$ is proportional to $\int r \cdot r^2\,dr$, that is to $r^4$. So inside $E \propto r^2$, and at $R/3$ it is $1/9$ of the surface field.

      Outside $E \propto 1/r^2$, which falls to $1/9$ at $3R$. A uniform density would give $\sqrt3R$.
  - key: flux-through-cylinder-wall
    topic: gauss
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An imaginary closed cylinder has radius $24\,\mathrm{cm}$ and length $14\,\mathrm{cm}$. A charge $+q$ is at its centre. Another charge $+q$ is outside it on its axis, $18\,\mathrm{cm}$ from the nearer flat face. The outward flux through the curved surface is
    options:
      - '$0.28q/\varepsilon_0$'
      - '$0.38q/\varepsilon_0$'
      - '$0.62q/\varepsilon_0$'
      - '$0.18q/\varepsilon_0$'
    answer: 'B'
    solution: |-
      A disc that subtends a half-angle $\theta$ at a charge intercepts a fraction $(1 - \cos\theta)/2$ of its flux.

      For the inner charge each face has $\cos\theta = 7/25$ and takes $0.36$, leaving $0.28$ for the curved surface.

      For the outer charge the faces have $\cos\theta = 0.6$ and $0.8$. A fraction $0.2$ enters the near face and $0.1$ leaves by the far one, so $0.1$ leaves by the curved surface.

      The total is $0.38q/\varepsilon_0$. An outside charge gives zero flux through the whole surface, not through each part.
