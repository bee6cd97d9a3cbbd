name: System of Particles and Rotational Motion
class: 11
examUnits: [Rotational motion]
streams: [JEE, NEET, MHTCET]
topics:
  - key: centre-of-mass
    name: Centre of mass
    remedy: |-
      Students mix distances measured from the ground with distances measured from a moving boat or plank. Fix one origin on the ground and write every displacement from it. With no external force, a centre of mass at rest stays where it is; treat a removed piece as a negative mass.
  - key: torque
    name: Torque and angular momentum
    remedy: |-
      The usual errors are taking the distance to the point of application as the lever arm, and conserving kinetic energy when bodies stick. Use the perpendicular distance to the line of action. Take moments about a hinge so that its unknown force drops out, and conserve angular momentum about that point.
  - key: rolling
    name: Rolling motion and moment of inertia
    remedy: |-
      Students shift an axis from one that does not pass through the centre of mass, and forget the rotational energy of a rolling body. Return to the centre of mass before adding $Md^2$, and write $K = \tfrac12 Mv^2(1 + k^2/R^2)$. In pure rolling, solve for the friction rather than setting it to $\mu N$.
note: |-
  ### Centre of mass

  - It moves as if all the mass and all **external** forces were there. Internal forces cannot change its velocity.

  ### Torque and angular momentum

  - Equilibrium needs zero net force and zero net torque.
  - Angular momentum about a point is conserved when the external torque about it is zero. Kinetic energy may still change.

  ### Moments of inertia about the symmetry axis

  - Ring: $MR^2$
  - Disc or solid cylinder: $\tfrac12 MR^2$
  - Thin spherical shell: $\tfrac23 MR^2$
  - Solid sphere: $\tfrac25 MR^2$

  **Thin rod:** $ML^2/12$ about a perpendicular axis at its centre, and $ML^2/3$ at its end.

  ### Rolling without slipping

  - On a fixed surface $v = \omega R$. The contact point is at rest and the top moves at $2v$.
  - Static friction from a fixed surface does no work, so mechanical energy is conserved.
  - The body with the smallest $k^2/R^2$ rolls down fastest, whatever its mass or radius.
  - While a body slips on a level floor, friction cannot change its angular momentum about a fixed point on its track along the floor.
formulas:
  - key: centre-of-mass
    name: Centre of mass
    expression: '$$\vec R = \frac{\sum m_i\vec r_i}{\sum m_i}$$'
    note: '$\vec r_i$ is the position of mass $m_i$ from a common origin.'
  - key: torque
    name: Torque
    expression: '$$\vec\tau = \vec r \times \vec F$$'
    note: '$\vec r$ runs from the chosen point to where the force acts. About a fixed axis, the net torque equals $I\alpha$.'
  - key: conservation-of-angular-momentum
    name: Conservation of angular momentum
    expression: '$$I_1\omega_1 = I_2\omega_2$$'
    note: 'Holds when the external torque about the axis is zero.'
  - key: parallel-axes-theorem
    name: Parallel axes theorem
    expression: '$$I = I_{\text{cm}} + Md^2$$'
    note: '$d$ is the distance from a parallel axis through the centre of mass. Holds for any body.'
  - key: perpendicular-axes-theorem
    name: Perpendicular axes theorem
    expression: '$$I_z = I_x + I_y$$'
    note: 'Only for a flat body in the $xy$-plane, with the three axes meeting at one point.'
  - key: kinetic-energy-of-rolling
    name: Kinetic energy of rolling
    expression: '$$K = \tfrac12 Mv^2\left(1 + \frac{k^2}{R^2}\right)$$'
    note: '$k$ is the radius of gyration, with $I_{\text{cm}} = Mk^2$. For rolling without slipping on a fixed surface.'
  - key: rolling-down-an-incline
    name: Rolling down an incline
    expression: '$$a = \frac{g\sin\theta}{1 + k^2/R^2}$$'
    note: 'For pure rolling on a slope $\theta$, which needs $\mu_s \ge \tan\theta/(1 + R^2/k^2)$.'
questions:
  - key: two-masses-on-light-rod
    topic: centre-of-mass
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Particles of $2\,\mathrm{kg}$ and $6\,\mathrm{kg}$ are $80\,\mathrm{cm}$ apart. How far is their centre of mass from the $2\,\mathrm{kg}$ particle?
    options:
      - '$40\,\mathrm{cm}$'
      - '$27\,\mathrm{cm}$'
      - '$20\,\mathrm{cm}$'
      - '$60\,\mathrm{cm}$'
    answer: 'D'
    solution: |-
      With the origin at the lighter particle, $x = 6 \times 80/8 = 60\,\mathrm{cm}$. The centre of mass lies nearer the heavier particle, $20\,\mathrm{cm}$ from it.
  - key: rowers-swap-seats
    topic: centre-of-mass
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Two rowers of $70\,\mathrm{kg}$ and $50\,\mathrm{kg}$ sit $3\,\mathrm{m}$ apart in an $80\,\mathrm{kg}$ boat at rest on still water. They exchange seats. Neglecting the resistance of the water, the boat moves by
    options:
      - '$0.50\,\mathrm{m}$'
      - '$0.30\,\mathrm{m}$'
      - '$1.05\,\mathrm{m}$'
      - '$0.75\,\mathrm{m}$'
    answer: 'B'
    solution: |-
      The centre of mass stays fixed. If the boat moves by $x$, then $70(x + 3) + 50(x - 3) + 80x = 0$, so $x = -0.30\,\mathrm{m}$. Dividing by the mass of the boat alone gives $0.75\,\mathrm{m}$.
  - key: bent-wire-centre
    topic: centre-of-mass
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A uniform wire is bent into an L, with a $6\,\mathrm{cm}$ arm along the positive $x$-axis and a $3\,\mathrm{cm}$ arm along the positive $y$-axis, meeting at the origin. Its centre of mass, in centimetres, is at
    options:
      - '$(1.5, 0.75)$'
      - '$(2, 0.5)$'
      - '$(2, 1)$'
      - '$(3, 1.5)$'
    answer: 'B'
    solution: |-
      The arms have masses in the ratio $2 : 1$, at $(3, 0)$ and $(0, 1.5)$. So $x = 6/3 = 2$ and $y = 1.5/3 = 0.5$. Giving the arms equal masses leads to $(1.5, 0.75)$.
  - key: plank-on-two-supports
    topic: torque
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A uniform plank $4\,\mathrm{m}$ long, of weight $200\,\mathrm{N}$, rests horizontally on supports at its ends. A painter of weight $600\,\mathrm{N}$ stands $1\,\mathrm{m}$ from the left end. The force from the left support is
    options:
      - '$250\,\mathrm{N}$'
      - '$450\,\mathrm{N}$'
      - '$550\,\mathrm{N}$'
      - '$400\,\mathrm{N}$'
    answer: 'C'
    solution: |-
      Take moments about the right end: $4N = 600 \times 3 + 200 \times 2$, so $N = 550\,\mathrm{N}$. Leaving out the weight of the plank gives $450\,\mathrm{N}$.
  - key: clay-on-potters-wheel
    topic: torque
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      A potter's wheel, a uniform $8\,\mathrm{kg}$ disc, spins freely at $15\,\mathrm{rad\,s^{-1}}$ about its vertical axis. A small $1\,\mathrm{kg}$ lump of clay drops vertically on to its rim and sticks. Find the new angular speed in $\mathrm{rad\,s^{-1}}$.
    answer: '12'
    solution: |-
      Angular momentum about the axis is conserved. The moment of inertia rises from $4R^2$ to $5R^2$, so $\omega = 15 \times 4/5 = 12\,\mathrm{rad\,s^{-1}}$.
  - key: putty-hits-hanging-rod
    topic: torque
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A uniform rod of mass $3m$ and length $L$ hangs from a smooth hinge at its top end. A small lump of putty of mass $m$, moving horizontally at speed $v$, sticks to its lower end. The rod just reaches the horizontal. Then $v^2$ equals
    options:
      - '$16gL$'
      - '$10gL$'
      - '$20gL$'
      - '$5gL$'
    answer: 'B'
    solution: |-
      After impact $I = mL^2 + mL^2 = 2mL^2$ about the hinge. Angular momentum gives $mvL = I\omega$, so the kinetic energy is $mv^2/4$.

      The swing raises the potential energy by $3mgL/2 + mgL = 5mgL/2$. Hence $v^2 = 10gL$. Conserving energy through the impact gives $5gL$.
  - key: inertia-dependence
    topic: rolling
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The moment of inertia of a rigid body does not depend on
    options:
      - 'its total mass'
      - 'the position of the axis'
      - 'its angular speed'
      - 'the distribution of its mass'
    answer: 'C'
    solution: |-
      $I = \sum mr^2$ contains only the masses and their distances from the axis. It is the same at every angular speed.
  - key: top-of-tyre
    topic: rolling
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A bicycle moves at $5\,\mathrm{m\,s^{-1}}$ and its wheels do not slip. Relative to the road, the highest point of a tyre moves at
    options:
      - '$5\sqrt2\,\mathrm{m\,s^{-1}}$'
      - '$5\,\mathrm{m\,s^{-1}}$'
      - '$10\,\mathrm{m\,s^{-1}}$'
      - 'zero'
    answer: 'C'
    solution: |-
      At the top, the velocity $\omega R = v$ of rotation adds to the velocity $v$ of the centre, giving $10\,\mathrm{m\,s^{-1}}$. It is the lowest point that is at rest.
  - key: compare-four-bodies
    topic: rolling
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Four uniform bodies have the same mass and radius. Which has the greatest moment of inertia about its axis of symmetry?
    options:
      - 'A solid sphere'
      - 'A flat disc'
      - 'A thin spherical shell'
      - 'A thin ring'
    answer: 'D'
    solution: |-
      All the mass of a ring is at distance $R$ from the axis, so $I = MR^2$. The shell, disc and solid sphere have $2/3$, $1/2$ and $2/5$ of this.
  - key: flywheel-gyration
    topic: rolling
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A $20\,\mathrm{kg}$ flywheel has a moment of inertia of $5\,\mathrm{kg\,m^{2}}$ about its axle. Its radius of gyration is
    options:
      - '$0.50\,\mathrm{m}$'
      - '$0.25\,\mathrm{m}$'
      - '$2.0\,\mathrm{m}$'
      - '$0.71\,\mathrm{m}$'
    answer: 'A'
    solution: |-
      From $I = Mk^2$, $k = \sqrt{5/20} = 0.50\,\mathrm{m}$. Forgetting the square root gives 0.25.
  - key: grinding-wheel-energy
    topic: rolling
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A grinding wheel of moment of inertia $0.4\,\mathrm{kg\,m^{2}}$ turns about its fixed axle at $10\,\mathrm{rad\,s^{-1}}$. Its kinetic energy is
    options:
      - '$2\,\mathrm{J}$'
      - '$40\,\mathrm{J}$'
      - '$4\,\mathrm{J}$'
      - '$20\,\mathrm{J}$'
    answer: 'D'
    solution: |-
      $K = \tfrac12 I\omega^2 = \tfrac12 \times 0.4 \times 100 = 20\,\mathrm{J}$. The product $I\omega$ is the angular momentum, not the energy.
  - key: rod-off-centre-axis
    topic: rolling
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A thin uniform rod has mass $M$ and length $L$. Its moment of inertia about a perpendicular axis at $L/6$ from one end is
    options:
      - '$7ML^2/36$'
      - '$13ML^2/36$'
      - '$ML^2/9$'
      - '$11ML^2/36$'
    answer: 'A'
    solution: |-
      The axis is $L/3$ from the centre, so $I = ML^2/12 + ML^2/9 = 7ML^2/36$. Adding $M(L/6)^2$ to the value at the end gives $13ML^2/36$, but the theorem must start from the centre of mass.
  - key: four-masses-on-square
    topic: rolling
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Four particles of $0.5\,\mathrm{kg}$ each are at the corners of a square of side $2\,\mathrm{m}$. Find their moment of inertia, in $\mathrm{kg\,m^2}$, about an axis through one corner and perpendicular to the square.
    answer: '8'
    solution: |-
      The squared distances from the axis are $0$, $4$, $4$ and $8\,\mathrm{m^{2}}$. So $I = 0.5 \times 16 = 8\,\mathrm{kg\,m^{2}}$.
  - key: football-energy-share
    topic: rolling
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A football, taken as a thin spherical shell, rolls without slipping with a total kinetic energy of $30\,\mathrm{J}$. Its kinetic energy of rotation about its centre is
    options:
      - '$12\,\mathrm{J}$'
      - '$20\,\mathrm{J}$'
      - '$15\,\mathrm{J}$'
      - '$18\,\mathrm{J}$'
    answer: 'A'
    solution: |-
      For a shell, rotational and translational energies are as $2 : 3$. The rotational part is $\tfrac25 \times 30 = 12\,\mathrm{J}$. Taking $2/3$ of the total gives $20\,\mathrm{J}$.
  - key: plate-about-diagonal
    topic: rolling
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A thin uniform square plate has moment of inertia $I$ about the axis through its centre and perpendicular to its plane. Its moment of inertia about a diagonal is
    options:
      - '$I/\sqrt2$'
      - '$I/2$'
      - '$I/4$'
      - '$2I$'
    answer: 'B'
    solution: |-
      The two diagonals are perpendicular axes in the plane and have equal moments by symmetry. The perpendicular axes theorem gives $2I_d = I$.
  - key: race-down-ramp
    topic: rolling
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A small solid marble, a large solid cylinder and a thin bangle, each uniform, start from rest and roll the same distance down a ramp without slipping. In what order do they finish, first to last?
    options:
      - 'Cylinder, marble, bangle'
      - 'Marble, bangle, cylinder'
      - 'Bangle, cylinder, marble'
      - 'Marble, cylinder, bangle'
    answer: 'D'
    solution: |-
      The acceleration is $g\sin\theta/(1 + k^2/R^2)$. The values of $k^2/R^2$ are $2/5$ for the marble, $1/2$ for the cylinder and $1$ for the bangle. Mass and size do not matter.
  - key: disc-with-hole
    topic: rolling
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A hole of radius $R/3$ is cut from a uniform disc of radius $R$ and original mass $M$, as shown. The centre of the hole is $R/2$ from the centre O. The moment of inertia of the remainder about the axis through O perpendicular to the disc is

      ![A disc of radius R and centre O, with a circular hole whose centre is R/2 from O](../figures/physics-disc-with-hole.svg)
    options:
      - '$\dfrac{40}{81}MR^2$'
      - '$\dfrac{173}{324}MR^2$'
      - '$\dfrac{151}{324}MR^2$'
      - '$\dfrac{17}{36}MR^2$'
    answer: 'C'
    solution: |-
      The removed piece has mass $M/9$. About O its moment of inertia is

      $$\frac{M}{9}\left(\frac{R^2}{18} + \frac{R^2}{4}\right) = \frac{11}{324}MR^2$$

      Subtracting from $\tfrac12 MR^2$ leaves $\tfrac{151}{324}MR^2$. Omitting the shift of axis gives $\tfrac{40}{81}MR^2$.
  - key: cylinder-rolls-uphill
    topic: rolling
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A uniform solid cylinder starts up a $30^\circ$ incline at $4\,\mathrm{m\,s^{-1}}$, rolling without slipping throughout. With $g = 10\,\mathrm{m\,s^{-2}}$, how far along the incline does it go before stopping?
    options:
      - '$1.6\,\mathrm{m}$'
      - '$1.2\,\mathrm{m}$'
      - '$3.2\,\mathrm{m}$'
      - '$2.4\,\mathrm{m}$'
    answer: 'D'
    solution: |-
      $\tfrac34 Mv^2 = Mgh$ gives $h = 1.2\,\mathrm{m}$, so the distance is $h/\sin 30^\circ = 2.4\,\mathrm{m}$. Ignoring the rotational energy gives $1.6\,\mathrm{m}$.
  - key: bucket-on-windlass
    topic: rolling
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A $3\,\mathrm{kg}$ bucket hangs from a light rope wound on a uniform solid $4\,\mathrm{kg}$ cylinder that turns freely about its fixed horizontal axis. With $g = 10\,\mathrm{m\,s^{-2}}$, the tension in the rope as the bucket descends is
    options:
      - '$12\,\mathrm{N}$'
      - '$30\,\mathrm{N}$'
      - '$17\,\mathrm{N}$'
      - '$18\,\mathrm{N}$'
    answer: 'A'
    solution: |-
      For the cylinder, $TR = \tfrac12 MR^2(a/R)$, so $T = 2a$. For the bucket, $30 - T = 3a$. Hence $a = 6\,\mathrm{m\,s^{-2}}$ and $T = 12\,\mathrm{N}$.
  - key: rim-point-speed
    topic: rolling
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A wheel of radius $R$ rolls without slipping on a level road, its centre moving at speed $v$. The speed of a point on the rim at a height $3R/2$ above the road is
    options:
      - '$v$'
      - '$\sqrt3\,v$'
      - '$\sqrt2\,v$'
      - '$3v/2$'
    answer: 'B'
    solution: |-
      The point is $\sqrt3R/2$ horizontally and $3R/2$ vertically from the contact point, a distance $\sqrt3R$. The wheel turns about the contact point at $v/R$, so the speed is $\sqrt3\,v$. The value $3v/2$ is only the horizontal component.
  - key: triangular-frame
    topic: rolling
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Three thin uniform rods, each of mass $m$ and length $L$, form an equilateral triangle. Its moment of inertia about an axis through a vertex and perpendicular to its plane is
    options:
      - '$3mL^2/2$'
      - '$17mL^2/12$'
      - '$mL^2$'
      - '$mL^2/2$'
    answer: 'A'
    solution: |-
      The two rods that meet at the vertex give $mL^2/3$ each. The centre of the third is $\sqrt3L/2$ away, so it gives $mL^2/12 + 3mL^2/4 = 5mL^2/6$. The total is $3mL^2/2$. Treating the third rod as a particle gives $17mL^2/12$.
  - key: steepest-rolling-slope
    topic: rolling
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A thin spherical shell is released on a plane whose inclination can be set to any angle. The coefficient of static friction is $0.3$. With $g = 10\,\mathrm{m\,s^{-2}}$, the greatest acceleration with which it can roll down without slipping is
    options:
      - '$3.6\,\mathrm{m\,s^{-2}}$'
      - '$4.8\,\mathrm{m\,s^{-2}}$'
      - '$6.0\,\mathrm{m\,s^{-2}}$'
      - '$1.7\,\mathrm{m\,s^{-2}}$'
    answer: 'A'
    solution: |-
      For a shell $a = \tfrac35 g\sin\theta$, so the friction needed is $\tfrac25 mg\sin\theta$. This cannot exceed $0.3mg\cos\theta$, so $\tan\theta \le 3/4$.

      At that angle $a = \tfrac35 \times 10 \times 0.6 = 3.6\,\mathrm{m\,s^{-2}}$. Using $\tan\theta = \mu$, the rule for a block, gives $1.7\,\mathrm{m\,s^{-2}}$.
  - key: linked-rollers
    topic: rolling
    type: multi
    difficulty: 4
    mode: standard
    stem: |-
      A uniform solid cylinder and a thin-walled pipe, each of mass $2\,\mathrm{kg}$ and of the same radius, lie one behind the other on a level floor. They turn freely on axles held by a light frame. The frame is pulled horizontally at axle height with $14\,\mathrm{N}$, and both roll from rest without slipping. Which statements are correct?
    options:
      - 'The frame accelerates at $2\,\mathrm{m\,s^{-2}}$'
      - 'The friction on the cylinder is $2\,\mathrm{N}$, along the pull'
      - 'Half of the work done becomes energy of rotation'
      - 'The friction on the pipe is $4\,\mathrm{N}$, against the pull'
    answer: 'A, D'
    solution: |-
      Only friction can spin each body up, so it acts against the pull, with $f = Ia/R^2$. In SI units this is $a$ for the cylinder and $2a$ for the pipe.

      For the whole system $14 - 3a = 4a$, so $a = 2\,\mathrm{m\,s^{-2}}$ and the frictions are $2\,\mathrm{N}$ and $4\,\mathrm{N}$.

      At speed $v$, rotation holds $1.5v^2$ and translation $2v^2$, so rotation takes $3/7$ of the work.
  - key: ball-struck-above-centre
    topic: rolling
    type: numeric
    difficulty: 4
    mode: standard
    stem: |-
      A uniform solid ball of radius $5\,\mathrm{cm}$ rests on a rough level table. A sharp horizontal blow, $6\,\mathrm{cm}$ above the table and in the vertical plane through its centre, starts it off at $2.8\,\mathrm{m\,s^{-1}}$. Find its speed once it rolls without slipping, in $\mathrm{m\,s^{-1}}$, to one decimal place.
    answer: '2.4'
    solution: |-
      The blow at height $h$ gives angular momentum $Mv_0h$ about the point of the table where the ball rested. Friction has no torque about that point.

      In pure rolling this angular momentum is $\tfrac75 MvR$. So $v = 5v_0h/(7R) = 2.4\,\mathrm{m\,s^{-1}}$.
  - key: spinning-disc-set-down
    topic: rolling
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A uniform disc of radius $0.2\,\mathrm{m}$, spinning at $30\,\mathrm{rad\,s^{-1}}$ about its horizontal axis, is set down gently on its edge on a level floor with $\mu_k = 0.2$. With $g = 10\,\mathrm{m\,s^{-2}}$, how far does its centre move before slipping stops?
    options:
      - '$2.25\,\mathrm{m}$'
      - '$2.0\,\mathrm{m}$'
      - '$4.0\,\mathrm{m}$'
      - '$1.0\,\mathrm{m}$'
    answer: 'D'
    solution: |-
      Friction gives $v = \mu gt = 2t$, and its torque gives $\omega R = 6 - 4t$. These are equal at $t = 1\,\mathrm{s}$. The distance is $\tfrac12 \times 2 \times 1^2 = 1.0\,\mathrm{m}$. Using the moment of inertia of a ring gives $2.25\,\mathrm{m}$.
  - key: rough-descent-smooth-ascent
    topic: rolling
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A small uniform solid sphere rolls from rest without slipping down one side of a curved track, its centre descending $1.4\,\mathrm{m}$. Beyond the lowest point the track is perfectly smooth. How high does the centre rise on that side?
    options:
      - '$1.4\,\mathrm{m}$'
      - '$0.4\,\mathrm{m}$'
      - '$0.84\,\mathrm{m}$'
      - '$1.0\,\mathrm{m}$'
    answer: 'D'
    solution: |-
      At the bottom, $5/7$ of the kinetic energy is translational. On the smooth side no torque acts about the centre, so the sphere keeps spinning and only the translational part becomes potential energy. It rises $\tfrac57 \times 1.4 = 1.0\,\mathrm{m}$.
  - key: spool-pulled-by-thread
    topic: rolling
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A $2\,\mathrm{kg}$ spool has outer radius $0.2\,\mathrm{m}$, inner radius $0.1\,\mathrm{m}$ and moment of inertia $0.04\,\mathrm{kg\,m^{2}}$ about its axis. A thread leaving the underside of the inner drum is pulled to the right with $6\,\mathrm{N}$, as shown. With $g = 10\,\mathrm{m\,s^{-2}}$, the least coefficient of friction for rolling without slipping, and the direction of rolling, are

      ![A spool on a floor, with a thread leaving the underside of its inner drum and pulled horizontally to the right with 6 N](../figures/physics-spool.svg)
    options:
      - '$0.20$, to the right'
      - '$0.20$, to the left'
      - '$0.10$, to the right'
      - '$0.40$, to the left'
    answer: 'A'
    solution: |-
      About the contact point, $I = 0.04 + 2(0.2)^2 = 0.12\,\mathrm{kg\,m^{2}}$ and the torque is $6 \times 0.1 = 0.6\,\mathrm{N\,m}$ clockwise. So $\alpha = 5\,\mathrm{rad\,s^{-2}}$ and $a = 1\,\mathrm{m\,s^{-2}}$ to the right.

      From $6 - f = 2 \times 1$, $f = 4\,\mathrm{N}$ and $\mu \ge 4/20 = 0.20$. Taking only the torque of the thread about the centre wrongly suggests rolling to the left.
  - key: roller-on-free-plank
    topic: rolling
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A uniform solid $3\,\mathrm{kg}$ cylinder rests across a long $2\,\mathrm{kg}$ plank, which is at rest on a smooth floor. A constant horizontal force of $27\,\mathrm{N}$, along the plank, acts at the axis of the cylinder, which rolls without slipping on the plank. When it has moved $2\,\mathrm{m}$ relative to the plank, the total kinetic energy of the cylinder in the frame of the floor is
    options:
      - '$54.0\,\mathrm{J}$'
      - '$73.5\,\mathrm{J}$'
      - '$85.5\,\mathrm{J}$'
      - '$94.5\,\mathrm{J}$'
    answer: 'C'
    solution: |-
      Friction $f$ acts backwards on the cylinder and forwards on the plank. The plank has acceleration $A = f/2$, and the torque on the cylinder gives $\alpha R = 2f/3$.

      With no slipping, $a = A + \alpha R = 7f/6$. Then $27 - f = 3a$ gives $f = 6\,\mathrm{N}$, so $a = 7$ and $A = 3$ in SI units.

      The relative acceleration of 4 covers $2\,\mathrm{m}$ in $1\,\mathrm{s}$. Then $v = 7$ and $\omega R = 4$, so $K = 73.5 + 12 = 85.5\,\mathrm{J}$. The work done, $94.5\,\mathrm{J}$, also includes the energy of the plank.
  - key: marble-in-loop
    topic: rolling
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A small uniform solid sphere of mass $m$ rolls from rest, without slipping, down a track into a vertical loop of radius $R$, much larger than its own. It starts $3R$ above the bottom of the loop. When it is rising and level with the centre of the loop, the normal force and the friction on it are
    options:
      - '$20mg/7$, and $2mg/7$ downwards'
      - '$4mg$, and $2mg/5$ upwards'
      - '$20mg/7$, and $2mg/7$ upwards'
      - '$30mg/7$, and $5mg/7$ downwards'
    answer: 'C'
    solution: |-
      It has descended $2R$, so $\tfrac{7}{10}mv^2 = 2mgR$ and $N = mv^2/R = 20mg/7$.

      The track is vertical there, so the rolling sphere slows at $5g/7$. From $mg - f = 5mg/7$, the friction is $2mg/7$ upwards. It must act upwards to reduce the spin as the sphere slows.
  - key: cylinder-meets-step
    topic: rolling
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A uniform solid cylinder of radius $R$ rolls without slipping at speed $v$ and meets a step of height $R/4$. It pivots about the edge without slipping or rebounding. The least value of $v^2$ for it to climb the step is
    options:
      - '$2gR/5$'
      - '$12gR/25$'
      - '$16gR/27$'
      - '$gR/3$'
    answer: 'B'
    solution: |-
      Angular momentum about the edge is conserved in the impact: $Mv(3R/4) + \tfrac12 MRv = \tfrac32 MR^2\omega$. So $\omega R = 5v/6$.

      To climb, $\tfrac34 M(\omega R)^2 \ge MgR/4$, which gives $v^2 \ge 12gR/25$. Ignoring the energy lost in the impact gives $gR/3$.
  - key: loaded-hoop
    topic: rolling
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A particle of mass $m$ is fixed to a thin hoop of mass $m$ and radius $R$. The hoop stands on a level floor with the particle at the top. It is nudged and rolls without slipping in its own vertical plane. The speed of the centre of the hoop when the particle is first level with that centre is
    options:
      - '$\sqrt{gR/3}$'
      - '$\sqrt{gR}$'
      - '$\sqrt{gR/2}$'
      - '$\sqrt{2gR/3}$'
    answer: 'C'
    solution: |-
      The particle descends by $R$, releasing $mgR$. The hoop has kinetic energy $mv^2$.

      The particle is $\sqrt2R$ from the contact point, so its speed is $\sqrt2\,v$ and its kinetic energy is also $mv^2$. Thus $2mv^2 = mgR$ and $v = \sqrt{gR/2}$. Giving the particle the speed of the centre leads to $\sqrt{2gR/3}$.
