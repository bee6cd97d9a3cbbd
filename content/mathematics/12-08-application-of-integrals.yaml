name: Application of Integrals
class: 12
examUnits: [Integral calculus]
streams: [JEE, MHTCET]
topics:
  - key: under-curve
    name: Area under a curve
    remedy: |-
      Students integrate across a point where the curve crosses the axis, so positive and negative parts cancel. Sketch the curve, split at every zero and add the magnitudes. When you use symmetry, check how many equal parts the question includes.
  - key: between-curves
    name: Area between curves
    remedy: |-
      The usual mistake is to choose the limits or the upper curve without a sketch. Solve for every intersection and test one point in each interval. If the upper or lower boundary changes partway, try horizontal strips and integrate right minus left.
note: |-
  ### A reliable method

  1. Sketch every boundary and shade the region.
  2. Solve for the points of intersection.
  3. Choose vertical or horizontal strips, whichever needs fewer pieces.
  4. Integrate **upper minus lower** with respect to $x$, or **right minus left** with respect to $y$.

  ### Signs and symmetry

  An area is never negative. Where a curve crosses the axis, or two curves cross each other, split the integral and add the magnitudes. For a circle, an ellipse or an even function, find one symmetric part and multiply.

  ### Saving time

  Use geometry for triangles, trapeziums and circular sectors. A sideways parabola is usually easier with horizontal strips. The area between a parabola and a chord depends only on the leading coefficient and the gap between the two roots. Finally, compare your result with a rectangle that encloses the region.
formulas:
  - key: area-with-vertical-strips
    name: Area with vertical strips
    expression: '$$A=\int_a^b|f(x)|\,dx$$'
    note: 'The area between $y=f(x)$ and the $x$-axis, for $a<b$.'
  - key: area-with-horizontal-strips
    name: Area with horizontal strips
    expression: '$$A=\int_c^d|g(y)|\,dy$$'
    note: 'The area between $x=g(y)$ and the $y$-axis, for $c<d$.'
  - key: area-between-two-curves
    name: Area between two curves
    expression: '$$A=\int_a^b|f(x)-g(x)|\,dx$$'
    note: 'Split the interval wherever the graphs of $f$ and $g$ cross.'
  - key: area-of-an-ellipse
    name: Area of an ellipse
    expression: '$$A=\pi ab$$'
    note: '$a$ and $b$ are the semi-axes.'
  - key: parabola-and-chord
    name: Parabola and chord
    expression: '$$A=\frac{|a|}6(\beta-\alpha)^3$$'
    note: 'A line meets $y=ax^2+bx+c$ at $x=\alpha$ and $x=\beta$, with $\alpha<\beta$.'
  - key: two-crossing-parabolas
    name: Two crossing parabolas
    expression: '$$A=\frac{16ab}3$$'
    note: 'The area enclosed by $y^2=4ax$ and $x^2=4by$, for positive $a$ and $b$.'
questions:
  - key: under-quadratic
    topic: under-curve
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The area bounded by $y=3x^2+1$, the coordinate axes and the line $x=2$ is
    options:
      - '$26$'
      - '$13$'
      - '$8$'
      - '$10$'
    answer: 'D'
    solution: |-
      The curve lies above the axis, so the area is $[x^3+x]_0^2=10$.
  - key: curve-crossing-axis
    topic: under-curve
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The total area between $y=x^2-4x$ and the $x$-axis from $x=0$ to $x=5$ is
    options:
      - '$13$'
      - '$\dfrac{25}3$'
      - '$\dfrac73$'
      - '$\dfrac{32}3$'
    answer: 'A'
    solution: |-
      The curve crosses the axis at $x=4$. The integral is $-32/3$ on $[0,4]$ and $7/3$ on $[4,5]$, so the area is $39/3=13$.

      Integrating in one piece lets the parts cancel and gives a magnitude of $25/3$.
  - key: shaded-parabolic-region
    topic: between-curves
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The line $x=1$ cuts the shaded region into two parts. Find the area of the larger part.

      ![The shaded region enclosed by the parabola y = 4x minus x squared and the line y = x](../figures/mathematics-parabola-and-line.svg)
    options:
      - '$\dfrac{10}3$'
      - '$\dfrac{22}3$'
      - '$\dfrac92$'
      - '$\dfrac76$'
    answer: 'A'
    solution: |-
      The graphs meet where $4x-x^2=x$, at $x=0$ and $x=3$. The part to the right of $x=1$ has area

      $$\int_1^3(3x-x^2)\,dx=\frac{10}3$$

      The part to the left is only $7/6$. Forgetting to subtract the lower boundary $y=x$ gives $22/3$.
  - key: ellipse-quadrant
    topic: under-curve
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The area inside $4x^2+25y^2=100$ that lies in the first quadrant is
    options:
      - '$5\pi$'
      - '$\dfrac{5\pi}2$'
      - '$25\pi$'
      - '$10\pi$'
    answer: 'B'
    solution: |-
      The semi-axes are 5 and 2, so the whole ellipse has area $10\pi$. One quadrant is $5\pi/2$.
  - key: sideways-parabola
    topic: between-curves
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The area enclosed by $y^2=x$ and $x-y=6$ is
    options:
      - '$\dfrac{125}3$'
      - '$\dfrac{27}2$'
      - '$\dfrac{125}6$'
      - '$\dfrac{37}6$'
    answer: 'C'
    solution: |-
      The graphs meet where $y^2=y+6$, at $y=-2$ and $y=3$. Using horizontal strips,

      $$\int_{-2}^3(y+6-y^2)\,dy=\frac{125}6$$

      The part above the $x$-axis alone is $27/2$.
  - key: ratio-of-adjacent-areas
    topic: under-curve
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      For a positive constant $k$, the area between $y=x^2+k$ and the $x$-axis from $x=3$ to $x=6$ is three times the area from $x=0$ to $x=3$. Find $k$.
    answer: '6'
    solution: |-
      An antiderivative is $x^3/3+kx$, so the areas are $63+3k$ and $9+3k$. Then $63+3k=27+9k$ gives $k=6$.
  - key: exponential-and-tangent
    topic: between-curves
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A tangent to $y=e^{2x}$ passes through the origin. The area bounded by the curve, this tangent and the $y$-axis is
    options:
      - '$\dfrac{e-2}2$'
      - '$\dfrac{e-2}4$'
      - '$\dfrac{e-1}2$'
      - '$\dfrac e4$'
    answer: 'B'
    solution: |-
      At the point of contact $x=t$, $2e^{2t}=e^{2t}/t$. So the point is $(1/2,e)$.

      The area under the curve from 0 to $1/2$ is $(e-1)/2$. The triangle under the tangent has area $e/4$. Their difference is $(e-2)/4$.
  - key: smallest-parabolic-segment
    topic: between-curves
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A non-vertical line passes through $(2,12)$. The least possible area enclosed between this line and $y=2x^2-2x$ is
    options:
      - '$\dfrac{125}3$'
      - '$\dfrac{128}3$'
      - '$\dfrac{32}3$'
      - '$\dfrac{64}3$'
    answer: 'D'
    solution: |-
      A line of slope $m$ meets the parabola where

      $$2x^2-(m+2)x+2m-12=0$$

      The discriminant is $(m-6)^2+64$, so the gap $d$ between the roots is at least $8/2=4$.

      The enclosed area is $2d^3/6$, whose least value is $64/3$. The horizontal line gives the larger area $125/3$.
