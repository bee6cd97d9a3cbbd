name: Continuity and Differentiability
class: 12
examUnits: ['Limit, continuity and differentiability']
streams: [JEE, MHTCET]
topics:
  - key: continuity
    name: Continuity and differentiability at a point
    remedy: |-
      Students match the two one-sided derivatives without checking that the pieces meet. Test continuity first and slopes second. A modulus or greatest-integer term only marks a point to examine, as another factor or term can remove the corner or jump.
  - key: differentiation
    name: Methods of differentiation
    remedy: |-
      Most errors are a missing chain-rule factor, especially in the second derivative of a parametric curve. After differentiating $dy/dx$ with respect to $t$, divide by $dx/dt$ again. When both base and exponent vary, take logarithms first.
note: |-
  ### At a point

  A function is **continuous** at a point when its left limit, right limit and value are equal. It is **differentiable** there when its left and right derivatives are finite and equal. Differentiability implies continuity, but a corner shows that the converse is false.

  Examine the points where a definition changes, where the inside of a modulus is zero, and where the inside of a greatest-integer function is an integer.

  ### Choosing a method

  - **Composite function:** differentiate from the outside inwards and multiply.
  - **Implicit equation:** differentiate every term, attaching $dy/dx$ whenever you differentiate $y$.
  - **Variable base and exponent:** take logarithms first.
  - **Parametric curve:** divide $dy/dt$ by $dx/dt$. The second derivative needs another division by $dx/dt$.
  - **Inverse trigonometric expression:** simplify by substitution first, watching the principal range.
formulas:
  - key: continuity-at-a-point
    name: Continuity at a point
    expression: '$$\lim_{x\to a}f(x)=f(a)$$'
    note: 'At an interior point $a$, both one-sided limits must equal the value.'
  - key: chain-rule
    name: Chain rule
    expression: '$$\frac{dy}{dx}=\frac{dy}{du}\cdot\frac{du}{dx}$$'
    note: '$y$ is a differentiable function of $u$, and $u$ of $x$.'
  - key: logarithmic-differentiation
    name: Logarithmic differentiation
    expression: '$$(u^v)''=u^v\left(v''\ln u+\frac{vu''}{u}\right)$$'
    note: '$u$ and $v$ are differentiable functions of $x$, with $u>0$.'
  - key: parametric-second-derivative
    name: Parametric second derivative
    expression: '$$\frac{d^2y}{dx^2}=\frac{\frac{d}{dt}(dy/dx)}{dx/dt}$$'
    note: '$x$ and $y$ are functions of $t$, with $dx/dt\ne0$.'
  - key: derivative-of-an-inverse
    name: Derivative of an inverse
    expression: '$$g''(f(x))=\frac1{f''(x)}$$'
    note: '$g$ is the inverse of $f$, and $f''(x)\ne0$.'
  - key: derivative-of-inverse-sine
    name: Derivative of inverse sine
    expression: '$$\frac{d}{dx}\sin^{-1}x=\frac1{\sqrt{1-x^2}}$$'
    note: 'Holds for $-1<x<1$. The derivative of $\cos^{-1}x$ is its negative.'
  - key: derivative-of-inverse-tangent
    name: Derivative of inverse tangent
    expression: '$$\frac{d}{dx}\tan^{-1}x=\frac1{1+x^2}$$'
    note: 'Holds for every real $x$.'
  - key: derivative-of-an-exponential
    name: Derivative of an exponential
    expression: '$$\frac{d}{dx}a^x=a^x\ln a$$'
    note: 'The base $a$ is a positive constant.'
questions:
  - key: exponential-chain
    topic: differentiation
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The derivative of $e^{\sin2x}$ with respect to $x$ is
    options:
      - '$-2e^{\sin2x}\cos2x$'
      - '$e^{\sin2x}\cos2x$'
      - '$2e^{\sin2x}\cos2x$'
      - '$2e^{\cos2x}$'
    answer: 'C'
    solution: |-
      By the chain rule, multiply $e^{\sin2x}$ by the derivative of $\sin2x$, which is $2\cos2x$.
  - key: constant-for-continuity
    topic: continuity
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Let $[t]$ be the greatest integer not exceeding $t$. If $f(x)=k[x]+x[2x]$ is continuous at $x=3$, then $k$ equals
    options:
      - '$-6$'
      - '$3$'
      - '$-3$'
      - '$0$'
    answer: 'C'
    solution: |-
      Just below 3, $[x]=2$ and $[2x]=5$, so the left limit is $2k+15$. The value and the right limit are both $3k+18$. Equating them gives $k=-3$.

      Replacing $[2x]$ by $2[x]$ wrongly gives $-6$.
  - key: read-piecewise-graph
    topic: continuity
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The figure shows the graph of $f$. At which points of $(0,6)$ is $f$ continuous but not differentiable?

      ![Graph of a function made of four line segments between x = 0 and x = 6](../figures/mathematics-piecewise-graph.svg)
    options:
      - '$x=1$ and $x=5$ only'
      - '$x=1$, $x=3$ and $x=5$'
      - '$x=1$ and $x=3$ only'
      - '$x=3$ only'
    answer: 'A'
    solution: |-
      At $x=1$ and $x=5$ the graph is unbroken but its slope changes abruptly. At $x=3$ it jumps, so $f$ is not even continuous there.
  - key: implicit-slope
    topic: differentiation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      If $x^2+xy+y^3=11$, the value of $dy/dx$ at $(1,2)$ is
    options:
      - '$-\dfrac{13}{4}$'
      - '$-\dfrac13$'
      - '$-\dfrac2{13}$'
      - '$-\dfrac4{13}$'
    answer: 'D'
    solution: |-
      Differentiating gives $2x+y+(x+3y^2)y'=0$. At $(1,2)$, $4+13y'=0$, so $y'=-4/13$. The product $xy$ contributes two terms.
  - key: parametric-second-derivative
    topic: differentiation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      If $x=t^2+1$ and $y=t^3+3t$, then $\dfrac{d^2y}{dx^2}$ at $t=2$ is
    options:
      - '$6$'
      - '$\dfrac9{32}$'
      - '$\dfrac98$'
      - '$\dfrac{15}{4}$'
    answer: 'B'
    solution: |-
      $dy/dx=\frac32(t+1/t)$. Its derivative with respect to $t$ is $\frac32(1-1/t^2)$, or $9/8$ at $t=2$.

      Dividing by $dx/dt=4$ gives $9/32$. Stopping at $9/8$ misses this last division.
  - key: join-two-pieces
    topic: continuity
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      The function below is differentiable at $x=2$. Find $b-a$.

      $$f(x)=\begin{cases}ax^2+b,&x\le2\\16/x,&x>2\end{cases}$$
    answer: '13'
    solution: |-
      Continuity gives $4a+b=8$. Equal slopes give $4a=-16/4$, so $a=-1$ and $b=12$. Hence $b-a=13$.
  - key: second-derivative-of-inverse
    topic: differentiation
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Let $g$ be the inverse of $f(x)=x^3+2x+1$. Then $g''(4)$ equals
    options:
      - '$\dfrac{6}{125}$'
      - '$-\dfrac6{25}$'
      - '$\dfrac16$'
      - '$-\dfrac6{125}$'
    answer: 'D'
    solution: |-
      Differentiate $g'(f(x))=1/f'(x)$ and divide by $f'(x)$.

      $$g''(f(x))=-\frac{f''(x)}{f'(x)^3}$$

      Here $f(1)=4$, $f'(1)=5$ and $f''(1)=6$, giving $-6/125$. Missing the chain-rule factor on the left gives $-6/25$.
  - key: count-corners
    topic: continuity
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $[x]$ be the greatest integer not exceeding $x$. At how many points of $(-3,3)$ is this function not differentiable?

      $$[x]\sin\pi x+\frac\pi4|x^2-1|$$
    options:
      - '$4$'
      - '$3$'
      - '$2$'
      - '$5$'
    answer: 'B'
    solution: |-
      Only the integers $-2$ to 2 need checking. The function is continuous at each, because $\sin\pi x$ is zero there.

      At an integer $n$, the right derivative of the first term minus its left derivative is $\pi\cos n\pi$. For the second term this difference is $\pi$ at $x=\pm1$ and zero elsewhere.

      At $\pm1$ the differences $-\pi$ and $\pi$ cancel. Corners remain at $-2$, 0 and 2: three points.
  - key: inverse-tangent-of-fraction
    topic: differentiation
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      If $y=\tan^{-1}\dfrac{2+3x}{1-6x}$ for $x<\dfrac16$, then $\dfrac{dy}{dx}$ is
    options:
      - '$\dfrac3{1+9x^2}$'
      - '$\dfrac15+\dfrac3{1+9x^2}$'
      - '$\dfrac3{1+3x^2}$'
      - '$\dfrac1{1+9x^2}$'
    answer: 'A'
    solution: |-
      Since $2\cdot3x<1$, the addition formula gives $y=\tan^{-1}2+\tan^{-1}3x$. The first term is constant, so the derivative is $3/(1+9x^2)$.
  - key: derivative-with-respect-to-function
    topic: differentiation
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      The derivative of $\ln(1+x^2)$ with respect to $\tan^{-1}x$ at $x=3$ is
    options:
      - '$6$'
      - '$\dfrac35$'
      - '$\dfrac3{50}$'
      - '$\dfrac16$'
    answer: 'A'
    solution: |-
      Divide $2x/(1+x^2)$ by $1/(1+x^2)$ to get $2x$, which is 6 at $x=3$.
  - key: variable-base-and-exponent
    topic: differentiation
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      If $y=(x+1)^{2x}$, then $dy/dx$ at $x=1$ is
    options:
      - '$4+4\ln2$'
      - '$1+2\ln2$'
      - '$4+8\ln2$'
      - '$8\ln2$'
    answer: 'C'
    solution: |-
      From $\ln y=2x\ln(x+1)$,

      $$\frac{y'}{y}=2\ln(x+1)+\frac{2x}{x+1}$$

      At $x=1$, $y=4$, so $y'=4(2\ln2+1)$.
  - key: exponential-and-cosine-quotient
    topic: continuity
    type: single
    difficulty: 4
    mode: mhtcet
    stem: |-
      A function is continuous at 0 and is given for $x\ne0$ by the formula below. Find $f(0)$.

      $$f(x)=\frac{5^{x^2}-\cos2x}{\sqrt{4+x^2}-2}$$
    options:
      - '$2\ln5+4$'
      - '$4\ln5+8$'
      - '$4\ln5-8$'
      - '$4\ln5$'
    answer: 'B'
    solution: |-
      The numerator is $(5^{x^2}-1)+(1-\cos2x)$, and its ratio to $x^2$ tends to $\ln5+2$.

      The denominator is $x^2/(\sqrt{4+x^2}+2)$, and its ratio to $x^2$ tends to $1/4$. So $f(0)=4\ln5+8$. Replacing $\cos2x$ by 1 too early gives $4\ln5$.
