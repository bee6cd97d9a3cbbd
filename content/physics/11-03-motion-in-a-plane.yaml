name: Motion in a Plane
class: 11
examUnits: [Kinematics]
streams: [JEE, NEET, MHTCET]
topics:
  - key: vectors
    name: Vectors and relative velocity
    remedy: |-
      Students add magnitudes instead of vectors, or subtract velocities in the wrong order. Resolve every vector into components and write $\vec v_{AB} = \vec v_A - \vec v_B$ for A as seen from B. In a river, only the component across the stream decides the crossing time.
  - key: projectiles
    name: Projectile and circular motion
    remedy: |-
      The range and flight-time formulas are often used when the landing point is not level with the launch. Write the horizontal and vertical motions separately and link them by time. On any curved path, remember that a change of direction needs an acceleration $v^2/r$ even at constant speed.
note: |-
  ### Vectors

  - Add vectors by components. The resultant of magnitudes $A$ and $B$ lies between $\lvert A - B\rvert$ and $A + B$.
  - Two non-zero vectors are perpendicular when their dot product is zero.
  - To cross a river in the **least time**, head straight across. To land directly opposite, head at an angle upstream so that one component cancels the current; this needs a boat faster than the river.

  ### Projectiles

  - The horizontal velocity is constant and the vertical motion is free fall. Time links the two.
  - At the top the speed is $u\cos\theta$, not zero.
  - On level ground, complementary angles give equal ranges and $45^\circ$ gives the greatest range.
  - On a slope, take axes along and perpendicular to it, and resolve $g$ too.

  ### Circular motion

  - The centripetal acceleration changes the direction of the velocity; the tangential acceleration changes the speed.
  - These two are perpendicular, so combine them by Pythagoras' theorem.
formulas:
  - key: resultant-of-two-vectors
    name: Resultant of two vectors
    expression: '$$R^2 = A^2 + B^2 + 2AB\cos\theta$$'
    note: '$\theta$ is the angle between $\vec A$ and $\vec B$ drawn tail to tail.'
  - key: relative-velocity
    name: Relative velocity
    expression: '$$\vec v_{AB} = \vec v_A - \vec v_B$$'
    note: 'Velocity of A as seen from B, with both velocities measured in the same frame.'
  - key: time-of-flight
    name: Time of flight
    expression: '$$T = \frac{2u\sin\theta}{g}$$'
    note: 'Launch speed $u$ at $\theta$ above the horizontal, landing at the launch level, with no air resistance.'
  - key: maximum-height
    name: Maximum height
    expression: '$$H = \frac{u^2\sin^2\theta}{2g}$$'
    note: 'Height above the launch point; it depends only on the vertical component $u\sin\theta$.'
  - key: horizontal-range
    name: Horizontal range
    expression: '$$R = \frac{u^2\sin 2\theta}{g}$$'
    note: 'For level ground only. It is the same for $\theta$ and $90^\circ - \theta$.'
  - key: trajectory
    name: Trajectory
    expression: '$$y = x\tan\theta\left(1 - \frac{x}{R}\right)$$'
    note: 'The origin is the launch point, $\theta$ the launch angle and $R$ the range on level ground.'
  - key: centripetal-acceleration
    name: Centripetal acceleration
    expression: '$$a_c = \frac{v^2}{r} = \omega^2 r$$'
    note: 'Directed towards the centre of a circle of radius $r$; $\omega$ is the angular speed.'
questions:
  - key: projectile-speed-at-top
    topic: projectiles
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A ball is kicked at $18\,\mathrm{m\,s^{-1}}$ at $60^\circ$ above the horizontal. Neglecting air resistance, its speed at the highest point is
    options:
      - '$9\,\mathrm{m\,s^{-1}}$'
      - 'zero'
      - '$9\sqrt3\,\mathrm{m\,s^{-1}}$'
      - '$18\,\mathrm{m\,s^{-1}}$'
    answer: 'A'
    solution: |-
      Only the vertical component vanishes at the top. The horizontal component stays at $18\cos 60^\circ = 9\,\mathrm{m\,s^{-1}}$.
  - key: perpendicular-vectors
    topic: vectors
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      The vectors $3\hat i + p\hat j - 2\hat k$ and $4\hat i - 2\hat j + \hat k$ are perpendicular. Find $p$.
    answer: '5'
    solution: |-
      The dot product is zero: $12 - 2p - 2 = 0$, so $p = 5$.
  - key: bus-seen-from-car
    topic: vectors
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A bus moves north at $12\,\mathrm{m\,s^{-1}}$ and a car moves east at $12\,\mathrm{m\,s^{-1}}$. The velocity of the bus as seen from the car is
    options:
      - '$24\,\mathrm{m\,s^{-1}}$ north-west'
      - '$12\sqrt2\,\mathrm{m\,s^{-1}}$ north-west'
      - '$12\sqrt2\,\mathrm{m\,s^{-1}}$ south-east'
      - '$12\sqrt2\,\mathrm{m\,s^{-1}}$ north-east'
    answer: 'B'
    solution: |-
      With $\hat i$ east and $\hat j$ north, the relative velocity is $12\hat j - 12\hat i$, which is $12\sqrt2\,\mathrm{m\,s^{-1}}$ north-west. Subtracting in the other order gives the velocity of the car as seen from the bus.
  - key: stone-from-terrace
    topic: projectiles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A stone is thrown horizontally at $12\,\mathrm{m\,s^{-1}}$ from a terrace $12.8\,\mathrm{m}$ high. With $g = 10\,\mathrm{m\,s^{-2}}$ and no air resistance, it hits the ground at
    options:
      - '$16\,\mathrm{m\,s^{-1}}$'
      - '$12\,\mathrm{m\,s^{-1}}$'
      - '$28\,\mathrm{m\,s^{-1}}$'
      - '$20\,\mathrm{m\,s^{-1}}$'
    answer: 'D'
    solution: |-
      The vertical component is $\sqrt{2 \times 10 \times 12.8} = 16\,\mathrm{m\,s^{-1}}$. The speed is $\sqrt{12^2 + 16^2} = 20\,\mathrm{m\,s^{-1}}$. Adding the components as numbers gives $28\,\mathrm{m\,s^{-1}}$.
  - key: ball-over-two-walls
    topic: projectiles
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A ball thrown from level ground just clears two thin walls, each $6\,\mathrm{m}$ high, at horizontal distances of $8\,\mathrm{m}$ and $24\,\mathrm{m}$ from the launch point. If the launch angle is $\theta$, then $\tan\theta$ is
    options:
      - '$4/3$'
      - '$3/4$'
      - '$1/2$'
      - '$1$'
    answer: 'D'
    solution: |-
      Points of equal height are symmetric about the top, so the range is $8 + 24 = 32\,\mathrm{m}$. In $y = x\tan\theta\,(1 - x/R)$, $6 = 8\tan\theta \times \tfrac34$, so $\tan\theta = 1$. The value $3/4$ aims straight at the top of the first wall.
  - key: cyclist-on-circular-track
    topic: projectiles
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A cyclist starts from rest on a circular track of radius $18\,\mathrm{m}$ and gains speed at a steady $1.5\,\mathrm{m\,s^{-2}}$. The magnitude of her acceleration after $4\,\mathrm{s}$ is
    options:
      - '$2.0\,\mathrm{m\,s^{-2}}$'
      - '$1.5\,\mathrm{m\,s^{-2}}$'
      - '$2.5\,\mathrm{m\,s^{-2}}$'
      - '$3.5\,\mathrm{m\,s^{-2}}$'
    answer: 'C'
    solution: |-
      Her speed is $6\,\mathrm{m\,s^{-1}}$, so $a_c = 36/18 = 2\,\mathrm{m\,s^{-2}}$. This is perpendicular to the tangential acceleration, so $a = \sqrt{2^2 + 1.5^2} = 2.5\,\mathrm{m\,s^{-2}}$.
  - key: swimmer-least-drift
    topic: vectors
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A river $90\,\mathrm{m}$ wide flows at $2.5\,\mathrm{m\,s^{-1}}$. A swimmer whose speed in still water is $1.5\,\mathrm{m\,s^{-1}}$ chooses the fixed heading that makes her downstream drift least. How long does she take to cross?
    options:
      - '$60\,\mathrm{s}$'
      - '$75\,\mathrm{s}$'
      - '$100\,\mathrm{s}$'
      - '$45\,\mathrm{s}$'
    answer: 'B'
    solution: |-
      Heading at $\theta$ upstream of the straight-across direction, she drifts by

      $$x = 90\,\frac{2.5 - 1.5\sin\theta}{1.5\cos\theta}$$

      This is least when $\sin\theta = 1.5/2.5 = 0.6$. Her speed across is then $1.5 \times 0.8 = 1.2\,\mathrm{m\,s^{-1}}$, and the time is $75\,\mathrm{s}$. Heading straight across takes $60\,\mathrm{s}$ but gives more drift.
  - key: normal-impact-on-slope
    topic: projectiles
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A ball is thrown at $14\,\mathrm{m\,s^{-1}}$ from the foot of a plane inclined at $30^\circ$, in the vertical plane through a line of greatest slope. It strikes the incline at right angles. With $g = 10\,\mathrm{m\,s^{-2}}$, how far up the incline does it land?
    options:
      - '$5.6\,\mathrm{m}$'
      - '$13.1\,\mathrm{m}$'
      - '$11.2\,\mathrm{m}$'
      - '$8.4\,\mathrm{m}$'
    answer: 'C'
    solution: |-
      Let the launch be at $\alpha$ to the incline. The flight time is $T = 2u\sin\alpha/(g\cos 30^\circ)$.

      At a normal impact the velocity along the incline is zero, so $u\cos\alpha = gT\sin 30^\circ$. Hence $\cot\alpha = 2\tan 30^\circ$ and $\cos^2\alpha = 4/7$.

      The distance is $u^2\cos^2\alpha/(2g\sin 30^\circ) = 11.2\,\mathrm{m}$. The value $13.1\,\mathrm{m}$ is the greatest range up the incline, which needs a different angle.
