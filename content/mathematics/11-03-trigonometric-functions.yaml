name: Trigonometric Functions
class: 11
examUnits: [Trigonometry]
streams: [JEE, MHTCET]
topics:
  - key: angles-and-ratios
    name: Angles and ratios
    remedy: |-
      Students take the positive square root without looking at the quadrant, or put degrees into $l = r\theta$. Find the size of a ratio from a right triangle, and then give it the sign of its quadrant. For a half angle, halve the interval first to find the new quadrant.
  - key: identities
    name: Compound and multiple angles
    remedy: |-
      Signs in $\cos(A + B)$ and $\cos C - \cos D$ are often reversed, and long expansions hide the pattern. Look first for angles that double, or whose sum or difference is standard. Test any identity you are unsure of with $0^\circ$, $30^\circ$ or $90^\circ$.
  - key: ranges-and-equations
    name: Ranges and equations
    remedy: |-
      Cancelling a factor such as $\cos x$ loses solutions, and squaring adds false ones. Move everything to one side, factorise, and reject values of sine or cosine outside $[-1, 1]$. Count solutions on a sketch of the given interval, checking both endpoints.
note: |-
  ### Angles and signs

  $\pi$ radians make $180^\circ$. On the unit circle the point at angle $x$ is $(\cos x, \sin x)$. All ratios are positive in the first quadrant, sine in the second, tangent in the third and cosine in the fourth. Sine and cosine have period $2\pi$; tangent has period $\pi$.

  ### Choosing an identity

  - A **sum** of sines or cosines: turn it into a product.
  - A **square**: lower the power with $\cos2x$.
  - A product of cosines of doubling angles: multiply and divide by the sine of the smallest.
  - $a\sin x + b\cos x$: write it as one sine of amplitude $\sqrt{a^2 + b^2}$.

  ### Equations

  Reduce to one ratio and **factorise instead of cancelling**. In $[0, 2\pi)$, sine and cosine take each value strictly between $-1$ and $1$ twice, and each extreme value once. Check that every solution keeps the tangents and secants in the question defined.
formulas:
  - key: arc-length
    name: Arc length
    expression: '$$l = r\theta$$'
    note: '$r$ is the radius and $\theta$ the angle at the centre, in radians.'
  - key: sine-of-a-sum
    name: Sine of a sum
    expression: '$$\begin{aligned}\sin(A + B) &= \sin A\cos B \\ &\quad + \cos A\sin B\end{aligned}$$'
    note: 'For all angles. Replace $B$ by $-B$ for a difference.'
  - key: cosine-of-a-sum
    name: Cosine of a sum
    expression: '$$\begin{aligned}\cos(A + B) &= \cos A\cos B \\ &\quad - \sin A\sin B\end{aligned}$$'
    note: 'For all angles. The sign becomes plus for $\cos(A - B)$.'
  - key: tangent-of-a-sum
    name: Tangent of a sum
    expression: '$$\tan(A + B) = \frac{\tan A + \tan B}{1 - \tan A\tan B}$$'
    note: 'Holds when all three tangents are defined.'
  - key: double-angle
    name: Double angle
    expression: '$$\cos2x = 1 - 2\sin^2x$$'
    note: 'It also equals $2\cos^2x - 1$; and $\sin2x = 2\sin x\cos x$.'
  - key: triple-angle
    name: Triple angle
    expression: '$$\sin3x = 3\sin x - 4\sin^3x$$'
    note: 'For all $x$. Similarly $\cos3x = 4\cos^3x - 3\cos x$.'
  - key: sum-to-product
    name: Sum to product
    expression: '$$\sin C + \sin D = 2\sin S\cos T$$'
    note: '$S = (C + D)/2$ and $T = (C - D)/2$. Also $\cos C + \cos D = 2\cos S\cos T$.'
  - key: amplitude-bound
    name: Amplitude bound
    expression: '$$|a\sin x + b\cos x| \le \sqrt{a^2 + b^2}$$'
    note: 'For real $a$ and $b$; both extremes are reached as $x$ varies over a period.'
questions:
  - key: obtuse-angle-cosine
    topic: angles-and-ratios
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The value of $\cos\dfrac{7\pi}{6}$ is
    options:
      - '$\sqrt3/2$'
      - '$-1/\sqrt2$'
      - '$-\sqrt3/2$'
      - '$-1/2$'
    answer: 'C'
    solution: |-
      The angle is $\pi + \pi/6$, in the third quadrant, where cosine is negative. So the value is $-\cos(\pi/6) = -\sqrt3/2$.
  - key: ratios-from-squared-relation
    topic: angles-and-ratios
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An angle $\theta$ in the third quadrant satisfies $2\sec^2\theta + 3\tan^2\theta = 22$. Then $\sin\theta - \cos\theta$ equals
    options:
      - '$1/\sqrt5$'
      - '$-3/\sqrt5$'
      - '$3/\sqrt5$'
      - '$-1/\sqrt5$'
    answer: 'D'
    solution: |-
      Using $\sec^2\theta = 1 + \tan^2\theta$ gives $\tan^2\theta = 4$. In the third quadrant $\tan\theta = 2$, $\sin\theta = -2/\sqrt5$ and $\cos\theta = -1/\sqrt5$, so the difference is $-1/\sqrt5$. Ignoring the quadrant gives $1/\sqrt5$.
  - key: tangent-of-double-from-sums
    topic: identities
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      If $\tan(x + y) = 3$ and $\tan(x - y) = 2$, then $\tan2y$ equals
    options:
      - '$-1/5$'
      - '$1/7$'
      - '$-1$'
      - '$5/7$'
    answer: 'B'
    solution: |-
      Since $2y = (x + y) - (x - y)$, $\tan2y = \frac{3 - 2}{1 + 3 \cdot 2} = \frac17$. Adding the angles instead gives $\tan2x = -1$.
  - key: greatest-value-of-combination
    topic: ranges-and-equations
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The greatest value of $8\sin x - 15\cos x + 4$ for real $x$ is
    options:
      - '$17$'
      - '$27$'
      - '$21$'
      - '$19$'
    answer: 'C'
    solution: |-
      The first two terms have amplitude $\sqrt{64 + 225} = 17$, so the greatest value is 21. The value 27 would need $\sin x = 1$ and $\cos x = -1$ together.
  - key: count-double-angle-solutions
    topic: ranges-and-equations
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Find the number of solutions of $3\sin2x = 2\cos x$ in $[0, 3\pi]$.
    answer: '7'
    solution: |-
      Factorising gives $2\cos x\,(3\sin x - 1) = 0$. In the interval, $\cos x = 0$ three times. Also $\sin x = 1/3$ twice in $(0, \pi)$ and twice in $(2\pi, 3\pi)$. The total is 7; cancelling $\cos x$ loses three solutions.
  - key: sums-of-sines-and-cosines
    topic: identities
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      If $\sin x + \sin y = \frac12$ and $\cos x + \cos y = \frac32$, then $\sin(x + y)$ equals
    options:
      - '$3/5$'
      - '$3/4$'
      - '$1/4$'
      - '$4/5$'
    answer: 'A'
    solution: |-
      Turning both sums into products and dividing gives $t = \tan\frac{x + y}{2} = \frac13$. So $\sin(x + y) = \frac{2t}{1 + t^2} = \frac35$. Squaring and adding gives $1/4$, but that is $\cos(x - y)$.
  - key: parameter-for-solution-count
    topic: ranges-and-equations
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The equation $\cos2x + 3\sin x = k$ has exactly four solutions in $[0, \pi]$ if and only if $k$ lies in
    options:
      - '$(2, \frac{17}8)$'
      - '$[2, \frac{17}8)$'
      - '$(1, \frac{17}8)$'
      - '$(-4, \frac{17}8)$'
    answer: 'A'
    solution: |-
      Put $s = \sin x$. Each $s$ in $[0, 1)$ gives two values of $x$ and $s = 1$ gives one, so $1 + 3s - 2s^2 = k$ needs two distinct roots in $[0, 1)$.

      The left side rises from 1 at $s = 0$ to $17/8$ at $s = 3/4$, then falls to 2 at $s = 1$. So $2 < k < 17/8$.

      At $k = 2$ the roots are $1/2$ and 1, which give only three solutions.
  - key: sum-of-squared-tangents
    topic: identities
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      What is the value of $\tan^2 5^\circ + \tan^2 55^\circ + \tan^2 65^\circ$?
    options:
      - '$63 - 36\sqrt3$'
      - '$69 + 36\sqrt3$'
      - '$24 - 9\sqrt3$'
      - '$69 - 36\sqrt3$'
    answer: 'D'
    solution: |-
      The angles $5^\circ$, $65^\circ$ and $125^\circ$ all satisfy $\tan3\theta = k$, where $k = \tan15^\circ = 2 - \sqrt3$. By the triple-angle formula their tangents are the roots of

      $$t^3 - 3kt^2 - 3t + k = 0$$

      The sum of the squares of the roots is $9k^2 + 6$. As $\tan^2 125^\circ = \tan^2 55^\circ$ and $k^2 = 7 - 4\sqrt3$, the value is $69 - 36\sqrt3$.
  - key: wiper-arc
    topic: angles-and-ratios
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      The tip of a wiper $36\,\mathrm{cm}$ long turns through $100^\circ$. The length of the arc that it traces is
    options:
      - '$10\pi\,\mathrm{cm}$'
      - '$20\pi\,\mathrm{cm}$'
      - '$40\pi\,\mathrm{cm}$'
      - '$360\pi\,\mathrm{cm}$'
    answer: 'B'
    solution: |-
      The angle is $100\pi/180 = 5\pi/9$ radians, so $l = 36 \times 5\pi/9 = 20\pi\,\mathrm{cm}$.
  - key: fourth-quadrant-tangent
    topic: angles-and-ratios
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      If $\cos x = \frac{20}{29}$ and $x$ lies in the fourth quadrant, then $\tan x$ equals
    options:
      - '$-21/29$'
      - '$21/20$'
      - '$-20/21$'
      - '$-21/20$'
    answer: 'D'
    solution: |-
      $\sin^2x = 1 - 400/841 = 441/841$. Sine is negative in the fourth quadrant, so $\sin x = -21/29$ and $\tan x = -21/20$.
  - key: recognise-compound-angle
    topic: identities
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      The value of $\cos83^\circ\cos37^\circ - \sin83^\circ\sin37^\circ$ is
    options:
      - '$-1/2$'
      - '$\cos46^\circ$'
      - '$1/2$'
      - '$\sqrt3/2$'
    answer: 'A'
    solution: |-
      This is $\cos(83^\circ + 37^\circ) = \cos120^\circ = -1/2$. The cosine of the difference would have a plus sign between the products.
  - key: half-angle-cosine
    topic: identities
    type: single
    difficulty: 3
    mode: ncert
    stem: |-
      If $\cos x = \frac{7}{25}$ and $\frac{3\pi}{2} < x < 2\pi$, then $\cos\frac x2$ equals
    options:
      - '$3/5$'
      - '$-4/5$'
      - '$-3/5$'
      - '$4/5$'
    answer: 'B'
    solution: |-
      $\cos^2\frac x2 = \frac{1 + \cos x}{2} = \frac{16}{25}$. The half angle lies between $3\pi/4$ and $\pi$, where cosine is negative, so the value is $-4/5$.
