name: Motion in a Straight Line
class: 11
examUnits: [Kinematics]
streams: [JEE, NEET, MHTCET]
topics:
  - key: uniform-acceleration
    name: Uniform acceleration and free fall
    remedy: |-
      Most errors come from changing the sign convention midway, or from taking a body released from a moving carrier to start at rest. Choose one positive direction and write $u$, $a$ and $s$ with their signs before using an equation. Remember that $s$ is displacement, and check whether the body stops or turns within the interval.
  - key: graphs
    name: Motion graphs and variable acceleration
    remedy: |-
      Students use $v = u + at$ when the acceleration varies, and confuse distance with displacement. Use slopes and areas, or $a = v\,dv/dx$ when a quantity is given in terms of position. For distance, split the motion wherever the velocity changes sign and add the magnitudes.
note: |-
  ### Describing motion

  - Displacement is the change of position; distance is the length of the path. They have equal magnitudes only if the body never turns back.
  - Average speed is **total distance over total time**, not the mean of the speeds.
  - A body speeds up when $v$ and $a$ have the same sign.

  ### Graphs

  - The slope of a position-time graph is velocity. The slope of a velocity-time graph is acceleration.
  - The signed area under a velocity-time graph is displacement.

  ### Choosing a method

  - For constant acceleration, use the three equations of motion with one sign convention.
  - If $a$ depends on time, integrate $dv/dt$. If it depends on position, integrate $v\,dv/dx$.
  - For two bodies, work with relative velocity and relative acceleration.

  **Free fall:** the acceleration is $g$ downwards throughout, even at the highest point. From rest, the distances covered in successive equal intervals are as $1 : 3 : 5$.
formulas:
  - key: velocity-after-a-time
    name: Velocity after a time
    expression: '$$v = u + at$$'
    note: '$u$ is the initial velocity. Holds only for constant acceleration $a$.'
  - key: displacement-after-a-time
    name: Displacement after a time
    expression: '$$s = ut + \tfrac12 at^2$$'
    note: '$s$ is displacement, not distance, and $a$ is constant.'
  - key: velocity-after-a-displacement
    name: Velocity after a displacement
    expression: '$$v^2 = u^2 + 2as$$'
    note: 'For constant $a$. Put $v = 0$ to find a stopping distance.'
  - key: displacement-in-the-nth-second
    name: Displacement in the nth second
    expression: '$$s_n = u + \tfrac{a}{2}(2n - 1)$$'
    note: 'Displacement between $t = n - 1$ and $t = n$ seconds, in SI units, for constant $a$.'
  - key: instantaneous-acceleration
    name: Instantaneous acceleration
    expression: '$$a = \frac{dv}{dt} = v\frac{dv}{dx}$$'
    note: 'Holds for any straight-line motion. Use the second form when $v$ is known in terms of position $x$.'
  - key: average-speed-over-equal-distances
    name: Average speed over equal distances
    expression: '$$\bar v = \frac{2v_1v_2}{v_1 + v_2}$$'
    note: 'Half the distance is covered at speed $v_1$ and half at $v_2$. For equal times use the arithmetic mean.'
questions:
  - key: ball-at-highest-point
    topic: uniform-acceleration
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A ball is thrown vertically upwards. At its highest point it has
    options:
      - 'zero velocity and zero acceleration'
      - 'zero velocity and an upward acceleration'
      - 'zero velocity and a downward acceleration'
      - 'a downward velocity and zero acceleration'
    answer: 'C'
    solution: |-
      The velocity passes through zero as it reverses. Gravity still acts, so the acceleration is $g$ downwards. If both were zero, the ball would stay there.
  - key: scooter-stopping-distance
    topic: uniform-acceleration
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A scooter rider moving at $54\,\mathrm{km\,h^{-1}}$ sees a barrier. She takes $0.4\,\mathrm{s}$ to apply the brakes, which then give a uniform retardation of $4.5\,\mathrm{m\,s^{-2}}$. How far, in metres, does she travel between seeing the barrier and stopping?
    answer: '31'
    solution: |-
      The speed is $15\,\mathrm{m\,s^{-1}}$. She covers $15 \times 0.4 = 6\,\mathrm{m}$ before braking and $15^2/(2 \times 4.5) = 25\,\mathrm{m}$ while braking, which is $31\,\mathrm{m}$ in all.
  - key: trolley-velocity-graph
    topic: graphs
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The graph shows the velocity of a trolley on a straight track. What distance does it travel in the first $8\,\mathrm{s}$?

      ![Velocity-time graph: 6 m/s from 0 to 2 s, then a straight line through zero at 6 s to minus 3 m/s at 8 s](../figures/physics-trolley-velocity.svg)
    options:
      - '$27\,\mathrm{m}$'
      - '$24\,\mathrm{m}$'
      - '$30\,\mathrm{m}$'
      - '$21\,\mathrm{m}$'
    answer: 'A'
    solution: |-
      The area above the axis is $6 \times 2 + \tfrac12 \times 4 \times 6 = 24\,\mathrm{m}$. The area below it is $\tfrac12 \times 2 \times 3 = 3\,\mathrm{m}$. Distance adds the magnitudes: $27\,\mathrm{m}$. Subtracting gives the displacement, $21\,\mathrm{m}$.
  - key: cubic-position
    topic: graphs
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A particle moves along a line with $x = t^3 - 27t + 5$ for $t \ge 0$, in SI units. Its acceleration when it is momentarily at rest is
    options:
      - '$18\,\mathrm{m\,s^{-2}}$'
      - '$9\,\mathrm{m\,s^{-2}}$'
      - '$54\,\mathrm{m\,s^{-2}}$'
      - 'zero'
    answer: 'A'
    solution: |-
      $v = 3t^2 - 27$ vanishes at $t = 3\,\mathrm{s}$. Then $a = 6t = 18\,\mathrm{m\,s^{-2}}$. Zero velocity does not imply zero acceleration.
  - key: parcel-from-drone
    topic: uniform-acceleration
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A drone is descending vertically at $4\,\mathrm{m\,s^{-1}}$ when it releases a parcel. From then on the drone has a constant upward acceleration of $2\,\mathrm{m\,s^{-2}}$. The parcel reaches the ground $3\,\mathrm{s}$ after release. How high is the drone at that moment? Neglect air resistance on the parcel and take $g = 10\,\mathrm{m\,s^{-2}}$.
    options:
      - '$42\,\mathrm{m}$'
      - '$57\,\mathrm{m}$'
      - '$45\,\mathrm{m}$'
      - '$54\,\mathrm{m}$'
    answer: 'D'
    solution: |-
      The parcel starts with the velocity of the drone, so it falls $4(3) + 5(3)^2 = 57\,\mathrm{m}$. In that time the drone descends $4(3) - 3^2 = 3\,\mathrm{m}$, so it is $54\,\mathrm{m}$ high. Taking the parcel to start from rest gives $42\,\mathrm{m}$.
  - key: train-passing-pole
    topic: uniform-acceleration
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A train accelerates uniformly. Its front passes a pole at $4\,\mathrm{m\,s^{-1}}$ and its rear passes the pole at $16\,\mathrm{m\,s^{-1}}$. What fraction of its length has passed the pole when its speed is $10\,\mathrm{m\,s^{-1}}$?
    options:
      - '$0.50$'
      - '$0.25$'
      - '$0.65$'
      - '$0.35$'
    answer: 'D'
    solution: |-
      Since $v^2 - u^2 = 2as$, the fraction is $(10^2 - 4^2)/(16^2 - 4^2) = 0.35$. The speed is $10\,\mathrm{m\,s^{-1}}$ at half the time, not at half the length.
  - key: boat-with-drag
    topic: graphs
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A boat moves at $8\,\mathrm{m\,s^{-1}}$ when its engine is cut. Its retardation is then proportional to the square of its speed, and the speed falls to $4\,\mathrm{m\,s^{-1}}$ in $5\,\mathrm{s}$. How far does it move in these $5\,\mathrm{s}$?
    options:
      - '$20\ln 2\,\mathrm{m}$'
      - '$(20/\ln 2)\,\mathrm{m}$'
      - '$40\ln 2\,\mathrm{m}$'
      - '$30\,\mathrm{m}$'
    answer: 'C'
    solution: |-
      From $dv/dt = -kv^2$, $1/v - 1/u = kt$, so $k = 1/40\,\mathrm{m^{-1}}$.

      From $v\,dv/dx = -kv^2$, $x = (1/k)\ln(u/v) = 40\ln 2\,\mathrm{m}$. The value $30\,\mathrm{m}$ assumes uniform retardation.
  - key: van-behind-braking-car
    topic: uniform-acceleration
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A van at $30\,\mathrm{m\,s^{-1}}$ follows a car at $20\,\mathrm{m\,s^{-1}}$ in the same lane. At $t = 0$ the car starts braking at $2\,\mathrm{m\,s^{-2}}$. The van starts braking $1\,\mathrm{s}$ later at $6\,\mathrm{m\,s^{-2}}$. Each brakes until it stops. The least gap at $t = 0$ that avoids a collision is
    options:
      - '$5\,\mathrm{m}$'
      - '$29\,\mathrm{m}$'
      - '$18\,\mathrm{m}$'
      - '$22.5\,\mathrm{m}$'
    answer: 'B'
    solution: |-
      In the first second the closing speed rises from $10$ to $12\,\mathrm{m\,s^{-1}}$, so the gap shrinks by $11\,\mathrm{m}$.

      The closing speed then falls at $4\,\mathrm{m\,s^{-2}}$ and is zero $3\,\mathrm{s}$ later, when both still move at $12\,\mathrm{m\,s^{-1}}$. The gap shrinks by a further $12^2/8 = 18\,\mathrm{m}$ and grows afterwards. The least gap is $29\,\mathrm{m}$.

      Comparing only the stopping distances, $105\,\mathrm{m}$ and $100\,\mathrm{m}$, gives $5\,\mathrm{m}$ and misses the closest approach.
