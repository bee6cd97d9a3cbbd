name: Oscillations
class: 11
examUnits: [Oscillations and waves]
streams: [JEE, NEET, MHTCET]
topics:
  - key: shm
    name: Simple harmonic motion and its energy
    remedy: |-
      Students assume that equal distances take equal times, or that energy is shared equally at half the amplitude. Convert each position to a phase angle on the reference circle and use $t = \Delta\phi/\omega$. Potential energy goes as $x^2$, with $x$ measured from equilibrium.
  - key: systems
    name: Springs and pendulums
    remedy: |-
      Common slips are calling springs on opposite sides of a block a series pair and using plain $g$ in an accelerating frame. Displace the body by $x$, find the net restoring force and read off the effective spring constant. For a pendulum, find the effective gravity as a vector first.
note: |-
  ### Simple harmonic motion

  - The acceleration is proportional to the displacement from equilibrium and directed towards it.
  - The period does not depend on the amplitude.
  - Speed is greatest, $A\omega$, at the centre. Acceleration is greatest, $A\omega^2$, at the ends.
  - Going from the centre to $A/2$ takes $T/12$; going on to the end takes $T/6$.

  ### Energy

  - The total is constant and proportional to $A^2$.
  - Kinetic and potential energies are equal at $x = A/\sqrt2$. Each varies at **twice** the frequency of the motion.

  ### Springs and pendulums

  - Springs with the same extension are in parallel: add their constants. Springs with the same tension are in series: add the reciprocals.
  - Cutting a spring makes it stiffer, since $k$ varies inversely with length.
  - A constant force, such as gravity on a hanging block, shifts the equilibrium but leaves the period unchanged.
  - The period of a simple pendulum at small angles does not depend on the mass of the bob.
formulas:
  - key: displacement-in-shm
    name: Displacement in SHM
    expression: '$$x = A\sin(\omega t + \phi)$$'
    note: '$A$ is the amplitude, $\omega = 2\pi/T$ and $\phi$ is the initial phase.'
  - key: speed-in-shm
    name: Speed in SHM
    expression: '$$v = \omega\sqrt{A^2 - x^2}$$'
    note: '$x$ is the displacement from equilibrium.'
  - key: acceleration-in-shm
    name: Acceleration in SHM
    expression: '$$a = -\omega^2x$$'
    note: 'The defining condition of simple harmonic motion.'
  - key: energy-in-shm
    name: Energy in SHM
    expression: '$$E = \tfrac12 m\omega^2A^2$$'
    note: 'With zero potential energy at equilibrium, the potential part is $\tfrac12 m\omega^2x^2$.'
  - key: period-of-a-block-on-a-spring
    name: Period of a block on a spring
    expression: '$$T = 2\pi\sqrt{\frac mk}$$'
    note: 'For a light spring of constant $k$, horizontal or vertical.'
  - key: period-of-a-simple-pendulum
    name: Period of a simple pendulum
    expression: '$$T = 2\pi\sqrt{\frac lg}$$'
    note: 'For small swings of length $l$. In an accelerating frame use the magnitude of $\vec g - \vec a$.'
  - key: springs-in-series
    name: Springs in series
    expression: '$$\frac1k = \frac1{k_1} + \frac1{k_2}$$'
    note: 'For light springs joined end to end. In parallel, $k = k_1 + k_2$.'
questions:
  - key: identify-harmonic-law
    topic: shm
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which relation between acceleration $a$ and displacement $x$, in SI units, describes simple harmonic motion?
    options:
      - '$a = 9x$'
      - '$a = -9x^2$'
      - '$a = -9x$'
      - '$a = -9x^3$'
    answer: 'C'
    solution: |-
      The acceleration must be proportional to the displacement and opposite to it. The cubic law gives an oscillation, but not a simple harmonic one.
  - key: speed-at-displacement
    topic: shm
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A particle in simple harmonic motion has amplitude $13\,\mathrm{cm}$ and angular frequency $4\,\mathrm{rad\,s^{-1}}$. Find its speed, in $\mathrm{cm\,s^{-1}}$, when it is $5\,\mathrm{cm}$ from the mean position.
    answer: '48'
    solution: |-
      $v = \omega\sqrt{A^2 - x^2}$, which is $4\sqrt{169 - 25} = 48\,\mathrm{cm\,s^{-1}}$.
  - key: energy-ratio-position
    topic: shm
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An oscillator of amplitude $A$ has zero potential energy at its mean position. In simple harmonic motion, its kinetic energy is eight times its potential energy at a displacement of
    options:
      - '$2\sqrt2A/3$'
      - '$A/3$'
      - '$A/9$'
      - '$A/(2\sqrt2)$'
    answer: 'B'
    solution: |-
      The potential energy is $1/9$ of the total, so $x^2/A^2 = 1/9$ and $x = A/3$. Taking it as $1/8$ of the total gives $A/(2\sqrt2)$.
  - key: block-between-walls
    topic: systems
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A $2\,\mathrm{kg}$ block on a smooth floor is attached to two opposite walls by springs of constants $50$ and $150\,\mathrm{N\,m^{-1}}$, in one line. Its period of oscillation along that line is about
    options:
      - '$0.10\,\mathrm{s}$'
      - '$0.63\,\mathrm{s}$'
      - '$1.45\,\mathrm{s}$'
      - '$0.89\,\mathrm{s}$'
    answer: 'B'
    solution: |-
      Both springs push the block back towards equilibrium, so $k = 200\,\mathrm{N\,m^{-1}}$ and $T = 2\pi\sqrt{2/200} = 0.63\,\mathrm{s}$. Treating them as a series pair gives $1.45\,\mathrm{s}$.
  - key: time-between-positions
    topic: shm
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A particle performs simple harmonic motion about $x = 0$ with amplitude $A$ and period $2.4\,\mathrm{s}$. The least time that it takes from $x = -A/2$ to $x = A/\sqrt2$ is
    options:
      - '$0.7\,\mathrm{s}$'
      - '$0.6\,\mathrm{s}$'
      - '$0.1\,\mathrm{s}$'
      - '$0.5\,\mathrm{s}$'
    answer: 'D'
    solution: |-
      With $x = A\sin\phi$, the phase goes from $-30^\circ$ to $45^\circ$. The time is $(75/360) \times 2.4 = 0.5\,\mathrm{s}$. Missing the minus sign gives $0.1\,\mathrm{s}$.
  - key: pendulum-with-peg
    topic: systems
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A simple pendulum of length $100\,\mathrm{cm}$ has a period of $2.0\,\mathrm{s}$. A peg is fixed $64\,\mathrm{cm}$ directly below the support, so that the string catches on it for one side of each small swing. The new period is
    options:
      - '$1.8\,\mathrm{s}$'
      - '$1.2\,\mathrm{s}$'
      - '$3.2\,\mathrm{s}$'
      - '$1.6\,\mathrm{s}$'
    answer: 'D'
    solution: |-
      On the peg's side the length is $36\,\mathrm{cm}$, for which a full period would be $2.0 \times 0.6 = 1.2\,\mathrm{s}$. Half of each period gives $1.0 + 0.6 = 1.6\,\mathrm{s}$. Using $64\,\mathrm{cm}$ as the short length gives $1.8\,\mathrm{s}$.
  - key: stacked-oscillating-blocks
    topic: systems
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A $3\,\mathrm{kg}$ block on a smooth floor is attached to a horizontal spring of constant $100\,\mathrm{N\,m^{-1}}$. A $1\,\mathrm{kg}$ block rests on it, with $\mu_s = 0.5$ between them. With $g = 10\,\mathrm{m\,s^{-2}}$, the greatest energy with which they can oscillate without slipping is
    options:
      - '$2.0\,\mathrm{J}$'
      - '$1.125\,\mathrm{J}$'
      - '$4.0\,\mathrm{J}$'
      - '$0.125\,\mathrm{J}$'
    answer: 'A'
    solution: |-
      Together they have $\omega^2 = 100/4 = 25\,\mathrm{s^{-2}}$. Friction can give the upper block at most $\mu_s g = 5\,\mathrm{m\,s^{-2}}$, so $A \le 5/25 = 0.2\,\mathrm{m}$.

      The energy is $\tfrac12 \times 100 \times 0.2^2 = 2.0\,\mathrm{J}$. Equating the spring force to the limiting friction gives $0.125\,\mathrm{J}$.
  - key: clay-lands-on-platform
    topic: systems
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A $1\,\mathrm{kg}$ platform rests in equilibrium on top of a light vertical spring of constant $100\,\mathrm{N\,m^{-1}}$, which is fixed to it and to the floor. A $1\,\mathrm{kg}$ lump of clay falls $0.3\,\mathrm{m}$ from rest and sticks to it. With $g = 10\,\mathrm{m\,s^{-2}}$, how far does the platform descend before it first stops?
    options:
      - '$0.20\,\mathrm{m}$'
      - '$0.36\,\mathrm{m}$'
      - '$0.30\,\mathrm{m}$'
      - '$0.27\,\mathrm{m}$'
    answer: 'C'
    solution: |-
      The clay arrives at $\sqrt6\,\mathrm{m\,s^{-1}}$, and momentum gives a common speed with $v^2 = 1.5\,\mathrm{m^{2}\,s^{-2}}$.

      The new equilibrium is $0.1\,\mathrm{m}$ lower and $\omega^2 = 50\,\mathrm{s^{-2}}$. So $A^2 = 0.1^2 + 1.5/50 = 0.04$ and $A = 0.2\,\mathrm{m}$.

      The platform descends $0.1 + 0.2 = 0.30\,\mathrm{m}$. Ignoring the energy lost in the impact gives $0.36\,\mathrm{m}$.
  - key: path-length-from-maxima
    topic: shm
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      A particle in linear SHM has a maximum speed of $0.6\,\mathrm{m\,s^{-1}}$ and a maximum acceleration of $2.4\,\mathrm{m\,s^{-2}}$. The length of its path, from one extreme to the other, is
    options:
      - '$0.30\,\mathrm{m}$'
      - '$0.60\,\mathrm{m}$'
      - '$0.15\,\mathrm{m}$'
      - '$0.25\,\mathrm{m}$'
    answer: 'A'
    solution: |-
      $\omega = 2.4/0.6 = 4\,\mathrm{rad\,s^{-1}}$, so $A = 0.6/4 = 0.15\,\mathrm{m}$. The path length is $2A = 0.30\,\mathrm{m}$.
  - key: lengthened-pendulum
    topic: systems
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      When a simple pendulum is lengthened by $33\,\mathrm{cm}$, its period increases by $20\%$. Its original length is
    options:
      - '$165\,\mathrm{cm}$'
      - '$75\,\mathrm{cm}$'
      - '$108\,\mathrm{cm}$'
      - '$82.5\,\mathrm{cm}$'
    answer: 'B'
    solution: |-
      Since $l \propto T^2$, the new length is $1.44l$. So $0.44l = 33$ and $l = 75\,\mathrm{cm}$. The small-change rule, which gives $82.5\,\mathrm{cm}$, fails for so large a change.
  - key: two-motions-combined
    topic: shm
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      A particle is subjected to two SHMs along one line, $x_1 = 3\sin\omega t$ and $x_2 = 5\cos(\omega t - \pi/6)$, in centimetres. The resultant amplitude is about
    options:
      - '$7.7\,\mathrm{cm}$'
      - '$5.8\,\mathrm{cm}$'
      - '$4.4\,\mathrm{cm}$'
      - '$7.0\,\mathrm{cm}$'
    answer: 'D'
    solution: |-
      Write $x_2 = 5\sin(\omega t + \pi/3)$, so the phase difference is $60^\circ$. Then $A^2 = 9 + 25 + 30\cos 60^\circ = 49$. Using $30^\circ$ without converting the cosine gives $7.7\,\mathrm{cm}$.
  - key: cut-spring-in-parallel
    topic: systems
    type: single
    difficulty: 4
    mode: mhtcet
    stem: |-
      A mass on a light spring has period $T$. The spring is cut into two pieces with lengths in the ratio $1 : 2$, and the same mass is hung from both pieces in parallel. The period becomes
    options:
      - '$\sqrt2\,T/3$'
      - '$2T/9$'
      - '$3T/\sqrt2$'
      - '$T/\sqrt3$'
    answer: 'A'
    solution: |-
      The pieces have constants $3k$ and $3k/2$, which add to $9k/2$. Since $T \propto 1/\sqrt k$, the period is $\sqrt2\,T/3$.
