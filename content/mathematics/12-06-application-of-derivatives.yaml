name: Application of Derivatives
class: 12
examUnits: ['Limit, continuity and differentiability']
streams: [JEE, MHTCET]
topics:
  - key: monotonicity
    name: Rates of change and monotonicity
    remedy: |-
      In rate problems, students substitute the given instant before differentiating and so lose a variable. Differentiate the general relation first. For monotonicity, draw a sign chart of $f'$, and remember that isolated zeros of $f'$ do not stop a function from increasing strictly.
  - key: extrema
    name: Maxima and minima
    remedy: |-
      A zero of $f'$ is often taken as an extremum without checking that the sign changes. Test the sign on both sides. On a closed interval, also evaluate the function at the end points and wherever the derivative does not exist.
note: |-
  ### Rates

  Write a relation that holds at every instant, differentiate it with respect to time, and only then substitute values. A decreasing quantity has a negative rate.

  ### Increasing and decreasing

  Factorise the derivative and draw its sign chart. A function increases strictly on an interval where its derivative is positive apart from isolated zeros.

  ### Extrema

  - A **critical point** is a point of the domain where the derivative is zero or undefined.
  - For a continuous function, a change in the derivative from positive to negative gives a **local maximum**; the reverse gives a **local minimum**.
  - Where $f'=0$, a negative $f''$ gives a local maximum and a positive $f''$ a local minimum. If $f''=0$ too, return to the sign chart.
  - For **absolute** extrema on a closed interval, compare critical values with both end values.

  To count the roots of $f(x)=k$, sketch the graph and slide a horizontal line across it.
formulas:
  - key: related-rates
    name: Related rates
    expression: '$$\frac{dy}{dt}=\frac{dy}{dx}\cdot\frac{dx}{dt}$$'
    note: '$y$ depends on $x$, which changes with time $t$.'
  - key: test-for-increase
    name: Test for increase
    expression: '$$f''(x)>0$$'
    note: 'If this holds throughout an interval, $f$ is strictly increasing there.'
  - key: test-for-a-local-maximum
    name: Test for a local maximum
    expression: '$$f''(c)=0,\quad f''''(c)<0$$'
    note: 'Sufficient for a local maximum at $c$, but not necessary.'
  - key: test-for-a-local-minimum
    name: Test for a local minimum
    expression: '$$f''(c)=0,\quad f''''(c)>0$$'
    note: 'Sufficient for a local minimum at $c$. The test says nothing if $f''''(c)=0$.'
  - key: monotonic-cubic
    name: Monotonic cubic
    expression: '$$b^2\le3ac$$'
    note: 'The condition for $ax^3+bx^2+cx+d$, with $a\ne0$, to be monotonic on the whole real line.'
  - key: tangent-line
    name: Tangent line
    expression: '$$y-f(a)=f''(a)(x-a)$$'
    note: 'The tangent to $y=f(x)$ at $x=a$, where $f$ is differentiable.'
  - key: least-value-of-a-reciprocal-sum
    name: Least value of a reciprocal sum
    expression: '$$ax+\frac bx\ge2\sqrt{ab}$$'
    note: 'For positive $a$, $b$ and $x$; equality holds at $x=\sqrt{b/a}$.'
questions:
  - key: growing-square
    topic: monotonicity
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The side of a square grows at $3\,\mathrm{cm\,s^{-1}}$. When the side is 5 cm, its area grows at
    options:
      - '$30\,\mathrm{cm^2\,s^{-1}}$'
      - '$9\,\mathrm{cm^2\,s^{-1}}$'
      - '$15\,\mathrm{cm^2\,s^{-1}}$'
      - '$10\,\mathrm{cm^2\,s^{-1}}$'
    answer: 'A'
    solution: |-
      From $A=x^2$, $dA/dt=2x\,dx/dt$. This is $2(5)(3)=30\,\mathrm{cm^2\,s^{-1}}$.
  - key: decreasing-cubic
    topic: monotonicity
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The largest open interval on which $x^3-6x^2-15x+4$ is decreasing is
    options:
      - '$(-\infty,2)$'
      - '$(5,\infty)$'
      - '$(-1,5)$'
      - '$(-5,1)$'
    answer: 'C'
    solution: |-
      The derivative is $3(x+1)(x-5)$, which is negative exactly between $-1$ and 5.
  - key: read-derivative-graph
    topic: extrema
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The figure shows the graph of the **derivative** $f'$ of a polynomial $f$, with all its real zeros. Where does $f$ have a local minimum?

      ![Graph of the derivative, meeting the x-axis at -2, 1 and 3](../figures/mathematics-derivative-graph.svg)
    options:
      - 'At $x=3$ only'
      - 'At $x=-2$ only'
      - 'At $x=1$ only'
      - 'At $x=1$ and $x=3$'
    answer: 'A'
    solution: |-
      A local minimum needs $f'$ to change from negative to positive, which happens only at $x=3$.

      At $x=-2$ the change is the other way, giving a maximum. At $x=1$ the sign does not change.
  - key: greatest-on-interval
    topic: extrema
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The greatest value of $x^3-12x$ on $[-3,5]$ is
    options:
      - '$63$'
      - '$65$'
      - '$9$'
      - '$16$'
    answer: 'B'
    solution: |-
      The derivative is zero at $x=\pm2$. The values at $-3$, $-2$, 2 and 5 are 9, 16, $-16$ and 65. The greatest is 65; the value 16 is only a local maximum.
  - key: count-increasing-cubics
    topic: monotonicity
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      For how many integers $k$ is $x^3+kx^2+12x-7$ strictly increasing on the whole real line?
    answer: '13'
    solution: |-
      We need $3x^2+2kx+12\ge0$ for all $x$, so $4k^2\le144$ and $-6\le k\le6$. That gives 13 integers.

      At $k=\pm6$ the derivative is zero at one point only, so the function still increases strictly.
  - key: juice-stall-profit
    topic: extrema
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A stall sells $288-p^2$ glasses of juice a day when it charges $p$ rupees a glass, for $6\le p\le16$. Each glass costs 6 rupees to make. The greatest daily profit, in rupees, is
    options:
      - '$752$'
      - '$1728$'
      - '$864$'
      - '$320$'
    answer: 'C'
    solution: |-
      The profit is $(p-6)(288-p^2)$. Its derivative, $-3(p-12)(p+8)$, changes from positive to negative at $p=12$, where the profit is $6\times144=864$.

      The value 1728 is the revenue at that price, before costs.
  - key: three-roots-condition
    topic: extrema
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The equation $(x^2-3)e^x=k$ has three distinct real roots exactly when $k$ lies in
    options:
      - '$(6e^{-3},\,\infty)$'
      - '$(0,\,6e^{-3})$'
      - '$(-2e,\,6e^{-3})$'
      - '$(-2e,\,0)$'
    answer: 'B'
    solution: |-
      The left side has derivative $(x+3)(x-1)e^x$. It rises from just above 0 to $6e^{-3}$ at $x=-3$, falls to $-2e$ at $x=1$, and then rises without bound.

      A horizontal line meets all three parts only when $0<k<6e^{-3}$. The left part never reaches zero or negative values.
  - key: trigonometric-monotonicity
    topic: monotonicity
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      The function below is one-one on the real line. Find all possible values of $a$.

      $$f(x)=ax+\sin2x-4\sin x$$
    options:
      - '$a\le-6$ or $a\ge6$'
      - '$a\le-3$ or $a\ge6$'
      - '$a\le-6$ or $a\ge2$'
      - '$a\le-6$ or $a\ge3$'
    answer: 'D'
    solution: |-
      A continuous function on the real line is one-one exactly when it is strictly monotonic. With $c=\cos x$,

      $$f'(x)=a-3+(2c-1)^2$$

      For $-1\le c\le1$ the square ranges over $[0,9]$, so $f'$ ranges over $[a-3,a+6]$. It keeps one sign, with only isolated zeros, when $a\ge3$ or $a\le-6$.

      Checking only $c=\pm1$ wrongly gives $a\ge2$.
