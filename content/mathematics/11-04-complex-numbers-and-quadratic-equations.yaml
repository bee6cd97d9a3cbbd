name: Complex Numbers and Quadratic Equations
class: 11
examUnits: [Complex numbers and quadratic equations]
streams: [JEE, MHTCET]
topics:
  - key: complex-algebra
    name: Algebra of complex numbers
    remedy: |-
      Students drop the sign of $i^2$, or use $\sqrt a\sqrt b = \sqrt{ab}$ with two negative numbers. Write every number as $a + ib$ first and clear a denominator with its conjugate. Reduce powers of $i$ by the remainder on division by 4, and powers of $\omega$ by the remainder on division by 3.
  - key: argand-plane
    name: Modulus, argument and loci
    remedy: |-
      Taking the argument as $\tan^{-1}(y/x)$ gives the wrong quadrant whenever $x < 0$. Plot the point before choosing the angle. Read $|z - a|$ as the distance from the point $a$, and sketch the locus before doing any algebra.
  - key: quadratics
    name: Quadratic equations
    remedy: |-
      Students lose the minus sign in the sum of the roots, or impose conditions on the roots without checking that they are real. Write the sum, product and discriminant first. To locate roots, sketch the parabola and test the discriminant, the vertex and the sign at each boundary.
note: |-
  ### Complex numbers

  Powers of $i$ repeat every four steps. Two complex numbers are equal only when their real and imaginary parts both agree. To divide, multiply above and below by the **conjugate** of the denominator.

  ### The Argand plane

  - Multiplying numbers multiplies their moduli and adds their arguments.
  - The principal argument lies in $(-\pi, \pi]$.
  - $|z - a| = r$ is a circle, and $|z - a| = |z - b|$ is a perpendicular bisector.

  ### Quadratics

  For **real** coefficients, the roots are real and distinct, equal, or a conjugate pair according as $D = b^2 - 4ac$ is positive, zero or negative. Symmetric expressions in the roots follow from their sum and product, without solving.

  For $f(x) = ax^2 + bx + c$ with $a > 0$, a number $k$ lies between the roots exactly when $f(k) < 0$. Both roots exceed $k$ when $D \ge 0$, $f(k) > 0$ and the vertex is to the right of $k$.
formulas:
  - key: modulus-and-conjugate
    name: Modulus and conjugate
    expression: '$$z\bar z = |z|^2 = x^2 + y^2$$'
    note: 'For $z = x + iy$ with $x$ and $y$ real, and $\bar z = x - iy$.'
  - key: multiplicative-inverse
    name: Multiplicative inverse
    expression: '$$z^{-1} = \frac{\bar z}{|z|^2}$$'
    note: 'For any non-zero complex number $z$.'
  - key: polar-form
    name: Polar form
    expression: '$$z = r(\cos\theta + i\sin\theta)$$'
    note: '$r = |z|$ and $\theta$ is an argument of the non-zero number $z$.'
  - key: triangle-inequality
    name: Triangle inequality
    expression: '$$|z_1 + z_2| \le |z_1| + |z_2|$$'
    note: 'For non-zero numbers, equality holds when their arguments are equal.'
  - key: cube-roots-of-unity
    name: Cube roots of unity
    expression: '$$1 + \omega + \omega^2 = 0$$'
    note: '$\omega$ is a non-real number with $\omega^3 = 1$.'
  - key: quadratic-formula
    name: Quadratic formula
    expression: '$$x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}$$'
    note: 'The roots of $ax^2 + bx + c = 0$ with $a \ne 0$.'
  - key: sum-and-product-of-roots
    name: Sum and product of roots
    expression: '$$\alpha + \beta = -\frac ba,\quad \alpha\beta = \frac ca$$'
    note: '$\alpha$ and $\beta$ are the roots, real or not, of $ax^2 + bx + c = 0$.'
questions:
  - key: powers-of-i
    topic: complex-algebra
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The value of $i^{38} + i^{51}$ is
    options:
      - '$1 - i$'
      - '$-1 - i$'
      - '$1 + i$'
      - '$-1 + i$'
    answer: 'B'
    solution: |-
      On division by 4 the exponents leave 2 and 3. So the sum is $i^2 + i^3 = -1 - i$.
  - key: purely-imaginary-quotient
    topic: complex-algebra
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      For which real $k$ is $\dfrac{k + 6i}{3 - 2i}$ purely imaginary?
    options:
      - '$-4$'
      - '$-9$'
      - '$9$'
      - '$4$'
    answer: 'D'
    solution: |-
      Multiplying above and below by $3 + 2i$ gives the numerator $(3k - 12) + (2k + 18)i$. The real part vanishes for $k = 4$. The value $-9$ makes the quotient real instead.
  - key: principal-argument
    topic: argand-plane
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The principal argument of $-3 - \sqrt3\,i$ is
    options:
      - '$-2\pi/3$'
      - '$\pi/6$'
      - '$-5\pi/6$'
      - '$5\pi/6$'
    answer: 'C'
    solution: |-
      The point is in the third quadrant, at an acute angle $\pi/6$ to the real axis. Its principal argument is $-\pi + \pi/6 = -5\pi/6$. Using $\tan^{-1}(y/x)$ alone gives $\pi/6$.
  - key: ratio-of-roots-sum
    topic: quadratics
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      If $\alpha$ and $\beta$ are the roots of $2x^2 - 6x + 3 = 0$, then $\frac\alpha\beta + \frac\beta\alpha$ equals
    options:
      - '$8$'
      - '$4$'
      - '$10$'
      - '$6$'
    answer: 'B'
    solution: |-
      $\alpha + \beta = 3$ and $\alpha\beta = 3/2$, so $\alpha^2 + \beta^2 = 9 - 3 = 6$. Dividing by $\alpha\beta$ gives 4. Ignoring the leading coefficient gives 10.
  - key: farthest-point-on-circle
    topic: argand-plane
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      A complex number $z$ satisfies $|z - 2 - 9i| = 4$. Find the greatest value of $|z + 3 + 3i|$.
    answer: '17'
    solution: |-
      The point $z$ lies on a circle of radius 4 centred at $(2, 9)$. The centre is $\sqrt{5^2 + 12^2} = 13$ from $(-3, -3)$, so the greatest distance is $13 + 4 = 17$.
  - key: real-quadratic-with-complex-root
    topic: quadratics
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      The equation $x^2 + px + q = 0$, with $p$ and $q$ real, has the root $\alpha = \dfrac{10}{3 + i}$. Its other root is $\beta$. Which statements are correct?
    options:
      - '$(\alpha - \beta)^2 = 4$'
      - '$p = -6$'
      - '$q = 10$'
      - '$\alpha^2 + \beta^2 = 16$'
    answer: 'B, C, D'
    solution: |-
      $\alpha = 3 - i$, so $\beta = 3 + i$. Then $p = -6$, $q = 10$ and $\alpha^2 + \beta^2 = 36 - 20 = 16$. But $(\alpha - \beta)^2 = (-2i)^2 = -4$.
  - key: both-roots-beyond-one
    topic: quadratics
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Both roots of $x^2 - 2kx + k + 6 = 0$ are real (possibly equal) and greater than 1 if and only if $k$ lies in
    options:
      - '$[3, 7)$'
      - '$(1, 7)$'
      - '$[3, \infty)$'
      - '$(7, \infty)$'
    answer: 'A'
    solution: |-
      Real roots need $k^2 - k - 6 \ge 0$, so $k \le -2$ or $k \ge 3$. The vertex must lie beyond 1, so $k > 1$. The value at 1, which is $7 - k$, must be positive. Together these give $[3, 7)$. Skipping the discriminant gives $(1, 7)$.
  - key: farthest-point-on-arc
    topic: argand-plane
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A complex number $z$ satisfies $\arg\dfrac{z - 3}{z + 3} = \dfrac\pi4$. The greatest value of $|z - 4|$ is
    options:
      - '$5 + 3\sqrt2$'
      - '$5 + 2\sqrt3$'
      - '$4 + 3\sqrt2$'
      - '$3 + 3\sqrt2$'
    answer: 'A'
    solution: |-
      The segment from $-3$ to $3$ subtends $\pi/4$ at $z$, so $z$ lies on a major arc above the real axis. The segment subtends $\pi/2$ at the centre, which is therefore $3i$, and the radius is $3\sqrt2$.

      The point 4 is at distance 5 from the centre. The farthest point of the circle lies beyond the centre on that line, above the real axis, so it is on the arc. The greatest value is $5 + 3\sqrt2$.
