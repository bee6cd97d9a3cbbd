name: Work, Energy and Power
class: 11
examUnits: ['Work, energy and power']
streams: [JEE, NEET, MHTCET]
topics:
  - key: work
    name: Work and power
    remedy: |-
      Students multiply force by distance when the force varies or acts at an angle. Use the dot product, or the signed area under the force-position graph. In the work-energy theorem, include the work of every force, friction and gravity too.
  - key: energy
    name: Conservation of energy
    remedy: |-
      A frequent slip is to balance forces at the point where a body stops, or to take zero speed at the top of a loop on a string. Use energy to find speeds and turning points, and use $F = ma$ separately for tension or contact. Subtract the energy lost to friction over the whole path.
  - key: collisions
    name: Collisions
    remedy: |-
      Students equate the kinetic energies before and after a collision that is not elastic. Start with momentum, with signs, and take speed of separation $= e \times$ speed of approach as the second equation. Apply energy conservation only to the motion before or after the impact.
note: |-
  ### Work and power

  - Work is positive, zero or negative as the force makes an acute, right or obtuse angle with the displacement.
  - The work of **all** forces equals the change of kinetic energy.
  - Power is the rate of doing work.

  ### Potential energy

  - It exists only for conservative forces, whose work does not depend on the path.
  - The force points towards lower potential energy. A minimum is a stable equilibrium.
  - Mechanical energy is conserved when non-conservative forces do no net work.

  ### Vertical circle

  - On a string of length $l$, a full circle needs $\sqrt{5gl}$ at the bottom and $\sqrt{gl}$ at the top.
  - The string goes slack where the tension vanishes, not where the speed does.

  ### Collisions

  - Momentum is conserved whenever external impulses are negligible. Kinetic energy is restored only in an **elastic** collision.
  - Equal masses exchange velocities in a head-on elastic collision.
  - Bodies that stick together lose the most kinetic energy.
formulas:
  - key: work-done-by-a-force
    name: Work done by a force
    expression: '$$W = \int \vec F \cdot d\vec r$$'
    note: 'For a constant force at $\theta$ to a displacement $s$, this is $Fs\cos\theta$.'
  - key: work-energy-theorem
    name: Work-energy theorem
    expression: '$$W_{\text{net}} = K_f - K_i$$'
    note: '$K = \tfrac12 mv^2 = p^2/2m$. Include the work of every force.'
  - key: energy-of-a-spring
    name: Energy of a spring
    expression: '$$U = \tfrac12 kx^2$$'
    note: '$k$ is the spring constant and $x$ is measured from the natural length.'
  - key: force-from-potential-energy
    name: Force from potential energy
    expression: '$$F = -\frac{dU}{dx}$$'
    note: 'For a conservative force in one dimension. Equilibrium is where the slope of $U$ is zero.'
  - key: instantaneous-power
    name: Instantaneous power
    expression: '$$P = \vec F \cdot \vec v$$'
    note: '$\vec v$ is the velocity of the point at which the force $\vec F$ acts.'
  - key: coefficient-of-restitution
    name: Coefficient of restitution
    expression: '$$e = \frac{v_2 - v_1}{u_1 - u_2}$$'
    note: '$u$ and $v$ are velocities along the line of impact before and after. $e = 1$ for an elastic collision.'
  - key: energy-lost-in-a-collision
    name: Energy lost in a collision
    expression: '$$\Delta K = \tfrac12 \mu u_{\text{rel}}^2(1 - e^2)$$'
    note: 'For a head-on collision with approach speed $u_{\text{rel}}$ and reduced mass $\mu = m_1m_2/(m_1 + m_2)$.'
questions:
  - key: suitcase-strap
    topic: work
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A suitcase is pulled $15\,\mathrm{m}$ along a level platform by a force of $40\,\mathrm{N}$ directed $60^\circ$ above the horizontal. The work done by this force is
    options:
      - '$300\sqrt3\,\mathrm{J}$'
      - '$600\,\mathrm{J}$'
      - '$300\,\mathrm{J}$'
      - '$1200\,\mathrm{J}$'
    answer: 'C'
    solution: |-
      Only the component along the displacement does work: $W = 40 \times 15 \times \cos 60^\circ = 300\,\mathrm{J}$.
  - key: force-position-graph
    topic: work
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A $2\,\mathrm{kg}$ body is at rest at $x = 0$. The net force on it along the $x$-axis varies as shown. Its speed at $x = 6\,\mathrm{m}$ is

      ![Force-position graph: 8 N from 0 to 3 m, then falling in a straight line to zero at 6 m](../figures/physics-force-position.svg)
    options:
      - '$6\,\mathrm{m\,s^{-1}}$'
      - '$4\sqrt3\,\mathrm{m\,s^{-1}}$'
      - '$3\sqrt2\,\mathrm{m\,s^{-1}}$'
      - 'zero'
    answer: 'A'
    solution: |-
      The work is the area, $8 \times 3 + \tfrac12 \times 3 \times 8 = 36\,\mathrm{J}$. Then $\tfrac12 \times 2 \times v^2 = 36$ gives $v = 6\,\mathrm{m\,s^{-1}}$. Zero force at the end means zero acceleration, not zero speed.
  - key: toy-launcher
    topic: energy
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The light spring of a toy launcher has $k = 400\,\mathrm{N\,m^{-1}}$ and is compressed by $5\,\mathrm{cm}$. It fires a $20\,\mathrm{g}$ ball vertically up. With no losses and $g = 10\,\mathrm{m\,s^{-2}}$, how high does the ball rise above its starting point?
    options:
      - '$1.25\,\mathrm{m}$'
      - '$2.5\,\mathrm{m}$'
      - '$5.0\,\mathrm{m}$'
      - '$50\,\mathrm{m}$'
    answer: 'B'
    solution: |-
      The spring stores $\tfrac12 \times 400 \times 0.05^2 = 0.5\,\mathrm{J}$. Setting this equal to $mgh$ gives $h = 0.5/0.2 = 2.5\,\mathrm{m}$. Leaving out the half gives $5.0\,\mathrm{m}$.
  - key: coupling-trolleys
    topic: collisions
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A $3\,\mathrm{kg}$ trolley moving at $4\,\mathrm{m\,s^{-1}}$ on a smooth track hits a $1\,\mathrm{kg}$ trolley at rest, and they stick together. Find the kinetic energy lost, in joules.
    answer: '6'
    solution: |-
      Momentum gives a common speed of $12/4 = 3\,\mathrm{m\,s^{-1}}$. The kinetic energy falls from $24\,\mathrm{J}$ to $18\,\mathrm{J}$, a loss of $6\,\mathrm{J}$.
  - key: farm-pump-power
    topic: work
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A pump lifts $600\,\mathrm{kg}$ of water per minute from rest through $15\,\mathrm{m}$ and delivers it at $10\,\mathrm{m\,s^{-1}}$. Its efficiency is $80\%$. With $g = 10\,\mathrm{m\,s^{-2}}$, its input power is
    options:
      - '$1.6\,\mathrm{kW}$'
      - '$2.0\,\mathrm{kW}$'
      - '$1.9\,\mathrm{kW}$'
      - '$2.5\,\mathrm{kW}$'
    answer: 'D'
    solution: |-
      Each second, $10\,\mathrm{kg}$ of water gains $1500\,\mathrm{J}$ of potential energy and $500\,\mathrm{J}$ of kinetic energy. The input is $2000/0.8 = 2500\,\mathrm{W}$. Forgetting the kinetic energy gives about $1.9\,\mathrm{kW}$.
  - key: striker-stops
    topic: collisions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      On a smooth floor, a sphere of mass $m$ hits a stationary sphere of mass $3m$ head-on and is brought to rest. The coefficient of restitution and the fraction of the kinetic energy lost are, respectively,
    options:
      - '$1/3$ and $2/3$'
      - '$1/3$ and $1/3$'
      - '$2/3$ and $5/9$'
      - '$1/3$ and $8/9$'
    answer: 'A'
    solution: |-
      By momentum, the heavy sphere leaves at $u/3$, so $e = 1/3$. Its kinetic energy is $\tfrac12(3m)(u/3)^2$, one third of the original, so $2/3$ is lost. The fraction $1 - e^2 = 8/9$ holds only for a fixed target.
  - key: block-dropped-on-spring
    topic: energy
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A $2\,\mathrm{kg}$ block is dropped from $0.4\,\mathrm{m}$ above the top of a light vertical spring of constant $200\,\mathrm{N\,m^{-1}}$ that stands on the floor. With $g = 10\,\mathrm{m\,s^{-2}}$, the greatest speed of the block and the greatest compression of the spring are
    options:
      - '$2\sqrt2\,\mathrm{m\,s^{-1}}$ and $0.4\,\mathrm{m}$'
      - '$3\,\mathrm{m\,s^{-1}}$ and $0.1\,\mathrm{m}$'
      - '$2\sqrt2\,\mathrm{m\,s^{-1}}$ and $0.28\,\mathrm{m}$'
      - '$3\,\mathrm{m\,s^{-1}}$ and $0.4\,\mathrm{m}$'
    answer: 'D'
    solution: |-
      The block gains speed until $kx = mg$, at $x = 0.1\,\mathrm{m}$. There $K = 20(0.5) - 100(0.1)^2 = 9\,\mathrm{J}$, so $v = 3\,\mathrm{m\,s^{-1}}$.

      It stops where $20(0.4 + x) = 100x^2$, at $x = 0.4\,\mathrm{m}$. The speed at first contact, $2\sqrt2\,\mathrm{m\,s^{-1}}$, is not the greatest.
  - key: bob-swings-round-peg
    topic: energy
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A bob on a light string $95\,\mathrm{cm}$ long is released from rest with the string taut and horizontal. The string catches on a thin peg $45\,\mathrm{cm}$ directly below the support. The greatest height that the bob then reaches above its lowest point is
    options:
      - '$80.0\,\mathrm{cm}$'
      - '$89.6\,\mathrm{cm}$'
      - '$85.4\,\mathrm{cm}$'
      - '$95.0\,\mathrm{cm}$'
    answer: 'B'
    solution: |-
      The bob circles the peg with $r = 0.5\,\mathrm{m}$. The string goes slack at $\phi$ above the horizontal, where $v^2 = gr\sin\phi$. Energy gives $v^2 = 2g(0.45 - r\sin\phi)$, so $\sin\phi = 0.6$, at a height of $80\,\mathrm{cm}$.

      The bob is now a projectile with vertical velocity $v\cos\phi$. It rises a further $v^2\cos^2\phi/(2g) = 9.6\,\mathrm{cm}$, to $89.6\,\mathrm{cm}$.

      It does not regain $95\,\mathrm{cm}$, because it still moves horizontally at the top.
