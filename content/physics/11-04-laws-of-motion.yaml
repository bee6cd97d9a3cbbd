name: Laws of Motion
class: 11
examUnits: [Laws of motion]
streams: [JEE, NEET, MHTCET]
topics:
  - key: newton
    name: Newton's laws and connected bodies
    remedy: |-
      Students set a tension or a normal reaction equal to a weight even when the body accelerates. Draw a separate free-body diagram for each body and write net force $= ma$ along its motion. Link the accelerations by the fixed length of the string.
  - key: friction
    name: Friction
    remedy: |-
      Static friction is often written as $\mu_s N$ when that is only its maximum. First find the friction needed to prevent slipping, and compare it with $\mu_s N$. Work out $N$ from the forces perpendicular to the surface, because it is not always $mg$.
  - key: circular
    name: Dynamics of circular motion
    remedy: |-
      A common mistake is to draw the centripetal force as an extra force. Draw only the real forces and set their net component towards the centre equal to $mv^2/r$. On a banked road the centre lies horizontally inwards, not down the slope.
note: |-
  ### The three laws

  - With no net force, velocity stays constant in an inertial frame.
  - Net force is the rate of change of momentum; impulse is the change of momentum.
  - Action and reaction act on **different bodies**, so they never cancel in one free-body diagram.

  ### Solving a problem

  1. Isolate each body and draw the forces on it.
  2. Take one axis along its acceleration and write $F = ma$.
  3. Add the constraints set by strings and contacts.
  4. In an accelerating frame, add the pseudo force $-m\vec a$.

  ### Friction

  - Static friction adjusts itself up to $\mu_s N$. Kinetic friction is $\mu_k N$.
  - Friction opposes **relative** sliding, so it can speed a body up.
  - For stacked blocks, assume that they move together and then check the friction needed.

  ### Circular motion

  - Tension, friction, gravity or a normal reaction supplies the centripetal force.
  - At the design speed of a banked road, no friction is needed.
formulas:
  - key: second-law
    name: Second law
    expression: '$$\vec F = \frac{d\vec p}{dt} = m\vec a$$'
    note: '$\vec F$ is the net external force in an inertial frame. The last form needs constant mass $m$.'
  - key: impulse
    name: Impulse
    expression: '$$\vec J = \int \vec F\,dt = \Delta\vec p$$'
    note: 'The area under a force-time graph equals the change of momentum.'
  - key: apparent-weight-in-a-lift
    name: Apparent weight in a lift
    expression: '$$N = m(g + a)$$'
    note: '$a$ is the acceleration of the lift, positive upwards. $N = 0$ in free fall.'
  - key: two-masses-over-a-pulley
    name: Two masses over a pulley
    expression: '$$a = \frac{m_1 - m_2}{m_1 + m_2}\,g$$'
    note: 'For a light string over a smooth, light, fixed pulley, with $m_1$ descending.'
  - key: limiting-friction
    name: Limiting friction
    expression: '$$f_s \le \mu_s N$$'
    note: '$N$ is the normal reaction. Equality holds only when slipping is about to start.'
  - key: angle-of-repose
    name: Angle of repose
    expression: '$$\tan\theta = \mu_s$$'
    note: '$\theta$ is the steepest incline on which a block can rest unaided.'
  - key: greatest-speed-on-a-banked-road
    name: Greatest speed on a banked road
    expression: '$$v^2 = rg\,\frac{\mu_s + \tan\theta}{1 - \mu_s\tan\theta}$$'
    note: '$r$ is the radius and $\theta$ the banking angle. Put $\theta = 0$ for a level road or $\mu_s = 0$ for the design speed.'
questions:
  - key: reaction-to-weight
    topic: newton
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A lamp rests on a table. By Newton's third law, the reaction to the Earth's pull on the lamp is the
    options:
      - 'push of the lamp on the table'
      - 'pull of the lamp on the Earth'
      - 'push of the table on the lamp'
      - 'push of the floor on the table'
    answer: 'B'
    solution: |-
      A third-law pair acts between the same two bodies, here the Earth and the lamp. The table's push balances the weight, but it acts on the same body and is not its reaction.
  - key: crate-pushed-on-floor
    topic: friction
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A $12\,\mathrm{kg}$ crate rests on a level floor with $\mu_s = 0.5$ and $\mu_k = 0.4$. It is pushed horizontally with $52\,\mathrm{N}$. With $g = 10\,\mathrm{m\,s^{-2}}$, the friction on it is
    options:
      - '$52\,\mathrm{N}$'
      - '$8\,\mathrm{N}$'
      - '$48\,\mathrm{N}$'
      - '$60\,\mathrm{N}$'
    answer: 'A'
    solution: |-
      The limiting friction is $0.5 \times 120 = 60\,\mathrm{N}$. The push is smaller, so the crate stays at rest and static friction equals the push, $52\,\mathrm{N}$. The kinetic value, $48\,\mathrm{N}$, applies only once it slides.
  - key: bat-returns-ball
    topic: newton
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A $0.16\,\mathrm{kg}$ ball arrives horizontally at $20\,\mathrm{m\,s^{-1}}$ and is hit straight back at $30\,\mathrm{m\,s^{-1}}$. The contact lasts $0.01\,\mathrm{s}$. Find the magnitude of the average force on the ball, in newtons.
    answer: '800'
    solution: |-
      The velocity reverses, so $\Delta p = 0.16(30 + 20) = 8\,\mathrm{N\,s}$. The average force is $8/0.01 = 800\,\mathrm{N}$.
  - key: eraser-on-turntable
    topic: circular
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An eraser lies $16\,\mathrm{cm}$ from the axis of a horizontal turntable, with $\mu_s = 0.4$. With $g = 10\,\mathrm{m\,s^{-2}}$, the greatest steady angular speed at which it does not slip is
    options:
      - '$25\,\mathrm{rad\,s^{-1}}$'
      - '$0.5\,\mathrm{rad\,s^{-1}}$'
      - '$0.8\,\mathrm{rad\,s^{-1}}$'
      - '$5\,\mathrm{rad\,s^{-1}}$'
    answer: 'D'
    solution: |-
      Friction supplies the centripetal force: $m\omega^2 r \le \mu_s mg$. So $\omega^2 \le 4/0.16 = 25$ and $\omega = 5\,\mathrm{rad\,s^{-1}}$. The number 0.8 is the linear speed in metres per second.
  - key: table-and-hanging-block
    topic: friction
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In the figure the string and pulley are light and the pulley is smooth. The coefficient of friction between the $6\,\mathrm{kg}$ block and the table is $0.25$. With $g = 10\,\mathrm{m\,s^{-2}}$, the tension after the blocks are released is

      ![A 6 kg block on a table, joined by a string over a pulley at the edge to a hanging 4 kg block](../figures/physics-table-pulley.svg)
    options:
      - '$30\,\mathrm{N}$'
      - '$24\,\mathrm{N}$'
      - '$15\,\mathrm{N}$'
      - '$40\,\mathrm{N}$'
    answer: 'A'
    solution: |-
      Friction is $0.25 \times 60 = 15\,\mathrm{N}$, so $a = (40 - 15)/10 = 2.5\,\mathrm{m\,s^{-2}}$. For the hanging block, $T = 4(10 - 2.5) = 30\,\mathrm{N}$. The tension would equal its weight only if it did not accelerate.
  - key: bead-in-smooth-bowl
    topic: circular
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A small bead slides in a horizontal circle inside a fixed, smooth hemispherical bowl of radius $0.5\,\mathrm{m}$. The circle is $0.1\,\mathrm{m}$ above the lowest point of the bowl. With $g = 10\,\mathrm{m\,s^{-2}}$, the speed of the bead is
    options:
      - '$1.0\,\mathrm{m\,s^{-1}}$'
      - '$2.0\,\mathrm{m\,s^{-1}}$'
      - '$1.5\,\mathrm{m\,s^{-1}}$'
      - '$2.5\,\mathrm{m\,s^{-1}}$'
    answer: 'C'
    solution: |-
      The circle is $0.4\,\mathrm{m}$ below the centre, so its radius is $r = 0.3\,\mathrm{m}$ and the normal makes $\tan\theta = 3/4$ with the vertical.

      From $N\cos\theta = mg$ and $N\sin\theta = mv^2/r$, $v^2 = rg\tan\theta = 2.25$, so $v = 1.5\,\mathrm{m\,s^{-1}}$. Inverting the tangent gives $2.0\,\mathrm{m\,s^{-1}}$.
  - key: pulled-upper-block
    topic: friction
    type: multi
    difficulty: 4
    mode: standard
    stem: |-
      A $2\,\mathrm{kg}$ block rests on a long $4\,\mathrm{kg}$ plank that lies on a smooth floor. Between block and plank $\mu_s = \mu_k = 0.4$. A horizontal force $F$ acts on the block. With $g = 10\,\mathrm{m\,s^{-2}}$, which statements are correct?
    options:
      - 'For $F = 20\,\mathrm{N}$, the plank accelerates at $2\,\mathrm{m\,s^{-2}}$'
      - 'Slipping starts when $F$ exceeds $12\,\mathrm{N}$'
      - 'For $F = 9\,\mathrm{N}$, the friction is $6\,\mathrm{N}$'
      - 'For $F = 20\,\mathrm{N}$, the block accelerates at $10\,\mathrm{m\,s^{-2}}$'
    answer: 'A, B, C'
    solution: |-
      Only friction, at most $8\,\mathrm{N}$, drives the plank, so its acceleration cannot exceed $2\,\mathrm{m\,s^{-2}}$. The two move together up to $F = 6 \times 2 = 12\,\mathrm{N}$.

      At $9\,\mathrm{N}$, $a = 1.5\,\mathrm{m\,s^{-2}}$ and the friction is $4 \times 1.5 = 6\,\mathrm{N}$.

      At $20\,\mathrm{N}$, the plank has $2\,\mathrm{m\,s^{-2}}$ and the block has $(20 - 8)/2 = 6\,\mathrm{m\,s^{-2}}$.
  - key: block-on-free-wedge
    topic: newton
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A $2\,\mathrm{kg}$ block is released on the $45^\circ$ face of a $4\,\mathrm{kg}$ wedge that is at rest on a level floor and free to slide. All surfaces are smooth. With $g = 10\,\mathrm{m\,s^{-2}}$, the normal force of the floor on the wedge while the block slides is
    options:
      - '$48\,\mathrm{N}$'
      - '$50\,\mathrm{N}$'
      - '$56\,\mathrm{N}$'
      - '$60\,\mathrm{N}$'
    answer: 'A'
    solution: |-
      Let $N$ be the force between block and wedge, and $A$ the acceleration of the wedge. For the wedge, $N/\sqrt2 = 4A$.

      For the block, perpendicular to the face in the frame of the wedge, $N + 2A/\sqrt2 = 20/\sqrt2$. So $8A + 2A = 20$, $A = 2\,\mathrm{m\,s^{-2}}$ and $N = 8\sqrt2\,\mathrm{N}$.

      The floor supplies $40 + N\cos 45^\circ = 48\,\mathrm{N}$. A fixed wedge would give $50\,\mathrm{N}$.
  - key: foam-packing
    topic: newton
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      Glassware packed in foam is less likely to break when its box is dropped, because the foam
    options:
      - 'reduces the weight of the glassware'
      - 'reduces the change of momentum'
      - 'increases the time taken to stop'
      - 'increases the impulse on the glassware'
    answer: 'C'
    solution: |-
      The glassware loses the same momentum either way. Since $F = \Delta p/\Delta t$, a longer stopping time means a smaller force.
  - key: scale-in-slowing-lift
    topic: newton
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      A $45\,\mathrm{kg}$ student stands in a lift that is moving down and slowing at $2\,\mathrm{m\,s^{-2}}$. With $g = 10\,\mathrm{m\,s^{-2}}$, the floor pushes on her with
    options:
      - '$360\,\mathrm{N}$'
      - '$450\,\mathrm{N}$'
      - '$90\,\mathrm{N}$'
      - '$540\,\mathrm{N}$'
    answer: 'D'
    solution: |-
      Slowing while moving down is an upward acceleration, so $N = 45(10 + 2) = 540\,\mathrm{N}$. Using the direction of the velocity instead gives $360\,\mathrm{N}$.
  - key: skater-throws-bag
    topic: newton
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      A $48\,\mathrm{kg}$ skater at rest on smooth ice throws a $3\,\mathrm{kg}$ bag horizontally at $8\,\mathrm{m\,s^{-1}}$ relative to the ice. Her recoil speed is
    options:
      - '$8.0\,\mathrm{m\,s^{-1}}$'
      - '$0.5\,\mathrm{m\,s^{-1}}$'
      - '$2.0\,\mathrm{m\,s^{-1}}$'
      - '$0.25\,\mathrm{m\,s^{-1}}$'
    answer: 'B'
    solution: |-
      The total momentum stays zero: $48v = 3 \times 8$, so $v = 0.5\,\mathrm{m\,s^{-1}}$. Equating kinetic energies instead of momenta gives $2.0\,\mathrm{m\,s^{-1}}$.
  - key: carrom-coin-slides
    topic: friction
    type: single
    difficulty: 3
    mode: ncert
    stem: |-
      A carrom coin moving at $1.2\,\mathrm{m\,s^{-1}}$ slides $0.6\,\mathrm{m}$ on a level board before stopping. With $g = 10\,\mathrm{m\,s^{-2}}$, the coefficient of kinetic friction is
    options:
      - '$0.20$'
      - '$0.12$'
      - '$0.10$'
      - '$0.24$'
    answer: 'B'
    solution: |-
      The retardation is $u^2/(2s) = 1.44/1.2 = 1.2\,\mathrm{m\,s^{-2}}$. It equals $\mu_k g$, so $\mu_k = 0.12$. Omitting the 2 in $2s$ gives $0.24$.
