name: Motion
class: 9
examUnits: []
streams: [Foundation]
topics:
  - key: speed-velocity
    name: Distance, speed and velocity
    remedy: |-
      Students use distance where displacement is needed, or average two speeds directly. Sketch the path and mark the start and the finish. For average speed, always divide the total distance by the total time.
  - key: acceleration
    name: Acceleration and motion graphs
    remedy: |-
      Common slips are mixing kilometres per hour with seconds and giving a slowing body a positive acceleration. Convert to metres per second and list $u$, $v$, $a$, $t$ and $s$ with their signs. On a velocity-time graph, the slope is acceleration and the area is displacement.
note: |-
  ### Describing motion

  **Distance** is the length of the path travelled. **Displacement** is the change in position, with a direction. After a round trip, displacement is zero but distance is not.

  **Speed** is distance per unit time, and **velocity** is displacement per unit time. **Acceleration** is the rate of change of velocity. A body moving round a circle at constant speed is accelerating, because its direction keeps changing.

  ### Graphs

  - The slope of a distance-time graph gives speed.
  - The slope of a velocity-time graph gives acceleration.
  - The area under a velocity-time graph gives displacement.

  ### Solving problems

  The three equations of motion hold only for **uniform acceleration** along a straight line. Convert to metres and seconds, choose a positive direction, and pick the equation that leaves out the quantity you neither know nor need.
formulas:
  - key: average-speed
    name: Average speed
    expression: '$$v_{\text{av}}=\frac{\text{total distance}}{\text{total time}}$$'
    note: 'Holds for any motion. Multiply km/h by $5/18$ to get m/s.'
  - key: velocity-after-a-time
    name: Velocity after a time
    expression: '$$v=u+at$$'
    note: '$u$ is the initial velocity, $a$ the uniform acceleration and $t$ the time.'
  - key: displacement-after-a-time
    name: Displacement after a time
    expression: '$$s=ut+\tfrac12at^2$$'
    note: '$s$ is the displacement under uniform acceleration $a$.'
  - key: velocity-after-a-displacement
    name: Velocity after a displacement
    expression: '$$v^2=u^2+2as$$'
    note: 'Use it for uniform acceleration when the time is not given.'
  - key: average-velocity
    name: Average velocity
    expression: '$$v_{\text{av}}=\frac{u+v}2$$'
    note: 'The mean of the initial and final velocities; valid for uniform acceleration.'
  - key: speed-in-a-circle
    name: Speed in a circle
    expression: '$$v=\frac{2\pi r}T$$'
    note: '$r$ is the radius and $T$ is the time for one round at constant speed.'
questions:
  - key: walk-and-return
    topic: speed-velocity
    type: single
    difficulty: 1
    mode: foundation
    stem: |-
      Asha walks 70 m east and then 30 m west. Her distance travelled and displacement are
    options:
      - '40 m and 100 m east'
      - '100 m and 40 m west'
      - '100 m and 100 m east'
      - '100 m and 40 m east'
    answer: 'D'
    solution: |-
      Distance adds both parts: 100 m. She ends $70-30=40$ m east of her starting point.
  - key: two-stage-trip
    topic: speed-velocity
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      A cyclist covers 12 km at 12 km/h and the next 12 km at 24 km/h. The average speed is
    options:
      - '36 km/h'
      - '16 km/h'
      - '18 km/h'
      - '20 km/h'
    answer: 'B'
    solution: |-
      The two parts take 1 hour and 0.5 hour. The average speed is $24/1.5=16$ km/h. It is below 18 km/h because more time is spent at the lower speed.
  - key: bus-speeding-up
    topic: acceleration
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      A bus speeds up uniformly from 18 km/h to 54 km/h in 4 s. Its acceleration is
    options:
      - '$5\,\mathrm{m\,s^{-2}}$'
      - '$2.5\,\mathrm{m\,s^{-2}}$'
      - '$9\,\mathrm{m\,s^{-2}}$'
      - '$3.75\,\mathrm{m\,s^{-2}}$'
    answer: 'B'
    solution: |-
      The speeds are 5 m/s and 15 m/s, so $a=10/4=2.5\,\mathrm{m\,s^{-2}}$. Skipping the conversion gives 9.
  - key: braking-scooter
    topic: acceleration
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      A scooter moving at 12 m/s slows uniformly at $3\,\mathrm{m\,s^{-2}}$. How far does it travel before stopping?
    options:
      - '48 m'
      - '4 m'
      - '24 m'
      - '72 m'
    answer: 'C'
    solution: |-
      From $v^2=u^2+2as$, $0=144-6s$. So $s=24$ m.
  - key: cyclist-graph
    topic: acceleration
    type: single
    difficulty: 3
    mode: foundation
    stem: |-
      The graph shows a cyclist's motion along a straight road. What is the average velocity over the 12 s?

      ![Velocity rises from 0 to 8 m/s in 4 s, stays constant until 10 s and falls to 0 at 12 s](../figures/physics-cyclist-velocity-graph.svg)
    options:
      - '6 m/s'
      - '0 m/s'
      - '8 m/s'
      - '4 m/s'
    answer: 'A'
    solution: |-
      The displacement is the area under the graph: $16+48+8=72$ m. Dividing by 12 s gives 6 m/s.
