name: Gravitation
class: 11
examUnits: [Gravitation]
streams: [JEE, NEET, MHTCET]
topics:
  - key: field
    name: Gravitational field and potential
    remedy: |-
      Students use $g(1 - 2h/R)$ or $mgh$ at heights comparable with the Earth's radius. Unless $h$ is much smaller than $R$, measure $r$ from the centre and use $GM/r^2$ and $-GMm/r$. Add fields as vectors, but add potentials as signed numbers.
  - key: orbits
    name: Orbits and escape speed
    remedy: |-
      The usual errors are putting the altitude in place of the orbital radius and forgetting that a satellite has kinetic energy. Write $r = R + h$ first. For a change from one circular orbit to another, subtract the total energies, each equal to $-GMm/(2r)$.
note: |-
  ### Field and potential

  - Outside a uniform sphere or shell, the mass acts as if it were at the centre.
  - Inside a shell the field is **zero**, but the potential is constant and negative.
  - For a uniform Earth, $g$ is greatest at the surface. It falls linearly with depth and as $1/r^2$ outside.
  - Potential energy is taken as zero at infinity, so a bound body has negative total energy.

  ### Kepler's laws

  1. Planets move in ellipses with the Sun at one focus.
  2. The line from the Sun sweeps equal areas in equal times, because angular momentum is conserved.
  3. The square of the period is proportional to the cube of the semi-major axis.

  ### Satellites

  - In a circular orbit, $K = -E$ and $U = 2E$.
  - A higher orbit has more total energy but a **lower** speed.
  - The escape speed from the Earth, $11.2\,\mathrm{km\,s^{-1}}$, does not depend on the mass of the body.
formulas:
  - key: law-of-gravitation
    name: Law of gravitation
    expression: '$$F = \frac{Gm_1m_2}{r^2}$$'
    note: 'For point masses or uniform spheres with centres $r$ apart. $G = 6.67 \times 10^{-11}\,\mathrm{N\,m^{2}\,kg^{-2}}$.'
  - key: gravity-at-a-height
    name: Gravity at a height
    expression: '$$g_h = \frac{gR^2}{(R + h)^2}$$'
    note: '$g$ is the surface value and $R$ the radius. It reduces to $g(1 - 2h/R)$ only for $h \ll R$.'
  - key: gravity-at-a-depth
    name: Gravity at a depth
    expression: '$$g_d = g\left(1 - \frac{d}{R}\right)$$'
    note: 'At depth $d$ in a planet of uniform density.'
  - key: gravitational-potential-energy
    name: Gravitational potential energy
    expression: '$$U = -\frac{GMm}{r}$$'
    note: 'For $m$ outside a sphere of mass $M$, at $r$ from its centre, with zero at infinity.'
  - key: escape-speed
    name: Escape speed
    expression: '$$v_e = \sqrt{\frac{2GM}{R}}$$'
    note: 'From the surface, with no air resistance. It is $\sqrt2$ times the speed in a circular orbit of radius $R$.'
  - key: period-of-an-orbit
    name: Period of an orbit
    expression: '$$T^2 = \frac{4\pi^2a^3}{GM}$$'
    note: '$a$ is the semi-major axis, or the radius of a circle, and $M$ is the much larger central mass.'
  - key: energy-of-an-orbit
    name: Energy of an orbit
    expression: '$$E = -\frac{GMm}{2a}$$'
    note: 'Kinetic plus potential energy of a satellite of mass $m$ with semi-major axis $a$.'
questions:
  - key: comet-constant-quantity
    topic: orbits
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A comet moves round the Sun in an elongated ellipse. Which of its quantities stays constant?
    options:
      - 'Angular momentum about the Sun'
      - 'Angular velocity about the Sun'
      - 'Magnitude of linear momentum'
      - 'Potential energy in the Sun''s field'
    answer: 'A'
    solution: |-
      The Sun's pull is directed at the Sun and has no torque about it, so angular momentum is conserved. Speed, angular velocity and potential energy all change with distance.
  - key: weight-at-altitude
    topic: field
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A probe weighs $450\,\mathrm{N}$ on the Earth's surface. Find the Earth's pull on it, in newtons, at a height above the surface equal to two thirds of the Earth's radius.
    answer: '162'
    solution: |-
      The distance from the centre is $5R/3$, so the pull is $450 \times (3/5)^2 = 162\,\mathrm{N}$.
  - key: escape-from-light-planet
    topic: orbits
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A planet has four times the radius of the Earth and one quarter of its mean density. If the escape speed from the Earth is $v$, that from the planet is
    options:
      - '$v$'
      - '$2v$'
      - '$v/4$'
      - '$4v$'
    answer: 'B'
    solution: |-
      With $M \propto \rho R^3$, $v_e = \sqrt{2GM/R} \propto R\sqrt\rho$. The factor is $4 \times \tfrac12 = 2$. It is the surface gravity, proportional to $\rho R$, that is unchanged.
  - key: periods-at-two-heights
    topic: orbits
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Two satellites circle a planet of radius $R$ at heights $R$ and $7R$ above its surface. The lower one has a period of $3\,\mathrm{h}$. The period of the higher one is about
    options:
      - '$12\,\mathrm{h}$'
      - '$21\,\mathrm{h}$'
      - '$56\,\mathrm{h}$'
      - '$24\,\mathrm{h}$'
    answer: 'D'
    solution: |-
      The orbital radii are $2R$ and $8R$. By Kepler's third law, $T = 3 \times 4^{3/2} = 24\,\mathrm{h}$. Using the heights as radii gives $56\,\mathrm{h}$.
  - key: sphere-inside-shell
    topic: field
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A uniform sphere of mass $M$ and radius $R$ is fixed at the centre of a fixed, thin, uniform shell of mass $2M$ and radius $3R$. A particle of mass $m$ is moved slowly from the surface of the sphere, through a tiny hole in the shell, to $6R$ from the centre. The work needed is
    options:
      - '$\dfrac{GMm}{2R}$'
      - '$\dfrac{5GMm}{6R}$'
      - '$\dfrac{7GMm}{6R}$'
      - '$\dfrac{5GMm}{2R}$'
    answer: 'C'
    solution: |-
      In units of $GM/R$, the shell gives a potential of $-2/3$ everywhere inside it, so the starting potential is $-1 - 2/3 = -5/3$. At $6R$ both bodies act as point masses and give $-1/2$.

      The work is $m\,\Delta V = 7GMm/(6R)$. Taking the potential of the shell to be zero inside it, like its field, gives $GMm/(2R)$.
  - key: launch-energy
    topic: orbits
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A satellite of mass $m$ is taken from rest on the Earth's surface into a circular orbit at a height $3R$, where $R$ is the Earth's radius. With surface gravity $g$, and ignoring the Earth's rotation, its mechanical energy increases by
    options:
      - '$5mgR/6$'
      - '$3mgR/4$'
      - '$mgR/8$'
      - '$7mgR/8$'
    answer: 'D'
    solution: |-
      It starts with $-mgR$. In the orbit of radius $4R$ it has $-GMm/(8R) = -mgR/8$. The increase is $7mgR/8$. Leaving out the orbital kinetic energy gives $3mgR/4$.
  - key: fall-across-cavity
    topic: field
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A fixed uniform sphere has mass $M$ and radius $R$. A spherical cavity of radius $R/3$, centred $2R/3$ from its centre, is then hollowed out. A pebble is released at the centre of the cavity. It strikes the wall with speed
    options:
      - '$\dfrac23\sqrt{\dfrac{2GM}{R}}$'
      - '$\dfrac23\sqrt{\dfrac{GM}{R}}$'
      - '$\dfrac13\sqrt{\dfrac{2GM}{R}}$'
      - '$\sqrt{\dfrac{GM}{3R}}$'
    answer: 'B'
    solution: |-
      Inside a uniform sphere the field is $-GM\vec r/R^3$. Subtracting the field of the removed part leaves a uniform field in the cavity, of magnitude $(GM/R^3)(2R/3)$.

      The pebble falls $R/3$, so $v^2 = 2 \times \dfrac{2GM}{3R^2} \times \dfrac R3 = \dfrac{4GM}{9R}$. Ignoring the removed mass gives $v^2 = GM/(3R)$.
  - key: boosted-satellite
    topic: orbits
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A satellite is in a circular orbit with period $T$. A brief thrust along its motion raises its kinetic energy by $50\%$. How long does it then take to reach its farthest point, and what is its speed there in terms of its original orbital speed $v$?
    options:
      - '$3\sqrt3\,T/2$ and $v/\sqrt3$'
      - '$\sqrt2\,T$ and $v/\sqrt3$'
      - '$\sqrt2\,T$ and $v/\sqrt6$'
      - '$2\sqrt2\,T$ and $v/\sqrt6$'
    answer: 'C'
    solution: |-
      The energy becomes $(\tfrac34 - 1)GMm/r = -GMm/(4r)$, so the semi-major axis is $2r$ and the farthest distance is $3r$.

      The new period is $2^{3/2}T$, and half of it is $\sqrt2\,T$.

      Angular momentum gives a speed $\sqrt{3/2}\,v/3 = v/\sqrt6$ there. The value $v/\sqrt3$ belongs to a circular orbit of radius $3r$.
  - key: pen-in-space-station
    topic: orbits
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      **Assertion:** A pen released inside a space station orbiting $400\,\mathrm{km}$ above the Earth floats beside the astronaut.

      **Reason:** The Earth's gravitational field is negligible at that height.
    options:
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
      - 'Both are true, but the reason does not explain the assertion'
      - 'Both are true, and the reason explains the assertion'
    answer: 'A'
    solution: |-
      At that height the field is still about $(6400/6800)^2$, or $89\%$, of its surface value. The pen floats because it and the station are in free fall with the same acceleration.
