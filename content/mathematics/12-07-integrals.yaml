name: Integrals
class: 12
examUnits: [Integral calculus]
streams: [JEE, MHTCET]
topics:
  - key: indefinite-integrals
    name: Indefinite integrals
    remedy: |-
      Students lose the constant factor that a substitution brings in, or start integration by parts when a substitution would do. Look first for a function together with its derivative, and write $du$ in full. Differentiate your result to check it.
  - key: definite-integrals
    name: Definite integrals
    remedy: |-
      The common slips are keeping the old limits after a substitution and integrating straight through a change of sign inside a modulus. Change the limits as you substitute, and split the interval wherever the formula changes. Before looking for an antiderivative, test for symmetry by replacing $x$ with $a+b-x$.
note: |-
  ### Finding an antiderivative

  - **Substitute** when a function appears together with its derivative.
  - **Complete the square** for a quadratic in a denominator or under a root.
  - Use **partial fractions** for a rational function, dividing first if it is improper.
  - Integrate a product **by parts**, differentiating the factor that becomes simpler.

  ### Definite integrals

  A definite integral is a signed area: parts below the axis count as negative. When you substitute, change the limits too.

  Try the properties before any long calculation:

  1. On $[-a,a]$, odd terms give zero and even terms give twice their integral over $[0,a]$.
  2. Replace $x$ by $a+b-x$ and add the two forms.
  3. Over a whole number of periods, integrate over one period and multiply.
  4. Split the interval wherever a modulus or greatest-integer function changes its formula.

  An integral with constant limits is just a number. If a limit is variable, differentiating often turns the problem into a simpler equation.
formulas:
  - key: power-rule
    name: Power rule
    expression: '$$\int x^n\,dx=\frac{x^{n+1}}{n+1}+C$$'
    note: 'Holds for $n\ne-1$. For $n=-1$ the integral is $\ln|x|+C$.'
  - key: integration-by-parts
    name: Integration by parts
    expression: '$$\int u\,dv=uv-\int v\,du$$'
    note: 'Choose as $u$ the factor that simplifies on differentiation.'
  - key: exponential-pattern
    name: Exponential pattern
    expression: '$$\int e^x(f+f'')\,dx=e^xf+C$$'
    note: '$f$ is a differentiable function of $x$.'
  - key: sum-of-squares
    name: Sum of squares
    expression: '$$\int\frac{dx}{x^2+a^2}=\frac1a\tan^{-1}\frac xa+C$$'
    note: 'Holds for $a\ne0$; complete the square to reach this form.'
  - key: root-of-a-difference-of-squares
    name: Root of a difference of squares
    expression: '$$\int\frac{dx}{\sqrt{a^2-x^2}}=\sin^{-1}\frac xa+C$$'
    note: 'Holds for $a>0$ and $-a<x<a$.'
  - key: fundamental-theorem
    name: Fundamental theorem
    expression: '$$\int_a^bf(x)\,dx=F(b)-F(a)$$'
    note: '$f$ is continuous on $[a,b]$ and $F''=f$.'
  - key: reflection-property
    name: Reflection property
    expression: '$$\int_0^af(x)\,dx=\int_0^af(a-x)\,dx$$'
    note: 'For any integrable $f$. With limits $a$ and $b$, replace $x$ by $a+b-x$.'
  - key: even-function
    name: Even function
    expression: '$$\int_{-a}^af(x)\,dx=2\int_0^af(x)\,dx$$'
    note: 'Holds when $f(-x)=f(x)$. For an odd function the integral is zero.'
  - key: periodic-function
    name: Periodic function
    expression: '$$\int_0^{nT}f\,dx=n\int_0^Tf\,dx$$'
    note: '$f$ has period $T$ and $n$ is an integer.'
  - key: variable-upper-limit
    name: Variable upper limit
    expression: '$$\frac d{dx}\int_a^{u}f(t)\,dt=f(u)\frac{du}{dx}$$'
    note: '$f$ is continuous, $a$ is constant and $u$ is a differentiable function of $x$.'
questions:
  - key: polynomial-value
    topic: definite-integrals
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Evaluate

      $$\int_1^2(3x^2+2x)\,dx$$
    options:
      - '$14$'
      - '$12$'
      - '$10$'
      - '$11$'
    answer: 'C'
    solution: |-
      An antiderivative is $x^3+x^2$, so the value is $12-2=10$. Forgetting the lower limit gives 12.
  - key: symmetric-limits
    topic: definite-integrals
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Evaluate

      $$\int_{-2}^2x^3\cos x\,dx$$
    options:
      - '$8\sin2$'
      - '$4\sin2$'
      - '$0$'
      - '$16\cos2$'
    answer: 'C'
    solution: |-
      The integrand is odd, since $x^3$ is odd and $\cos x$ is even. Its integral over an interval symmetric about zero is 0.
  - key: cosine-of-multiple
    topic: definite-integrals
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Evaluate

      $$\int_0^{\pi/6}\cos3x\,dx$$
    options:
      - '$1$'
      - '$\dfrac13$'
      - '$3$'
      - '$-\dfrac13$'
    answer: 'B'
    solution: |-
      An antiderivative is $\frac13\sin3x$, so the value is $\frac13\sin\frac\pi2=\frac13$. Integration divides by the coefficient of $x$.
  - key: combine-intervals
    topic: definite-integrals
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      If $\int_1^6f(x)\,dx=10$ and $\int_4^6f(x)\,dx=3$, then $\int_4^1f(x)\,dx$ equals
    options:
      - '$-7$'
      - '$-13$'
      - '$7$'
      - '$13$'
    answer: 'A'
    solution: |-
      The integral from 1 to 4 is $10-3=7$. Reversing the limits changes the sign, giving $-7$.
  - key: derivative-of-integral
    topic: definite-integrals
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Find $F'(4)$ if

      $$F(x)=\int_0^x\sqrt{t^2+9}\,dt$$
    options:
      - '$5$'
      - '$\dfrac45$'
      - '$2$'
      - '$20$'
    answer: 'A'
    solution: |-
      By the fundamental theorem, $F'(x)=\sqrt{x^2+9}$, so $F'(4)=5$. The constant lower limit contributes nothing.
  - key: modulus-integrand
    topic: definite-integrals
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Evaluate, as a decimal,

      $$\int_0^5|2x-3|\,dx$$
    answer: '14.5'
    solution: |-
      Split at $x=1.5$. The graph forms two triangles, of areas $\frac12(1.5)(3)=2.25$ and $\frac12(3.5)(7)=12.25$. The total is 14.5.
  - key: linear-over-quadratic
    topic: definite-integrals
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Evaluate

      $$\int_0^2\frac{x}{x^2+4}\,dx$$
    options:
      - '$\frac32\ln2$'
      - '$\ln2$'
      - '$\frac\pi8$'
      - '$\frac12\ln2$'
    answer: 'D'
    solution: |-
      Put $u=x^2+4$, so $x\,dx=\frac12du$ and $u$ runs from 4 to 8. The value is $\frac12\ln\frac84=\frac12\ln2$.
  - key: power-times-logarithm
    topic: definite-integrals
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Evaluate

      $$\int_1^ex^2\ln x\,dx$$
    options:
      - '$\dfrac{2e^3-1}{9}$'
      - '$\dfrac{2e^3+1}{9}$'
      - '$\dfrac{2e^3}{9}$'
      - '$\dfrac{4e^3-1}{9}$'
    answer: 'B'
    solution: |-
      By parts, an antiderivative is $\frac13x^3\ln x-\frac19x^3$. It equals $2e^3/9$ at $e$ and $-1/9$ at 1. The difference is $(2e^3+1)/9$.
  - key: integral-from-graph
    topic: definite-integrals
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The graph of $f$ consists of the line segments shown. Find $\int_0^6f(x)\,dx$.

      ![Line segments joining (0, 0), (1, 2), (3, 2), (5, -2) and (6, 0)](../figures/mathematics-segment-graph.svg)
    options:
      - '$2$'
      - '$8$'
      - '$6$'
      - '$4$'
    answer: 'D'
    solution: |-
      The trapezium above the axis has area $\frac12(4+2)(2)=6$. The triangle below it has area 2 and counts as negative. The integral is $6-2=4$; the total area is 8.
  - key: two-linear-factors
    topic: definite-integrals
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Evaluate

      $$\int_0^1\frac{dx}{(x+1)(x+3)}$$
    options:
      - '$\frac12\ln\frac83$'
      - '$\frac12\ln\frac23$'
      - '$\ln\frac32$'
      - '$\frac12\ln\frac32$'
    answer: 'D'
    solution: |-
      The integrand is $\frac12\left(\frac1{x+1}-\frac1{x+3}\right)$. Integrating gives $\frac12\left(\ln2-\ln\frac43\right)$, or $\frac12\ln\frac32$.
  - key: ratio-of-cubes
    topic: definite-integrals
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Evaluate

      $$\int_1^5\frac{x^3}{x^3+(6-x)^3}\,dx$$
    options:
      - '$2$'
      - '$4$'
      - '$6$'
      - '$3$'
    answer: 'A'
    solution: |-
      Call the integral $I$ and replace $x$ by $6-x$. The two integrands add up to 1, so $2I=5-1$ and $I=2$.

      Using the sum of the limits instead of their difference gives 3.
  - key: greatest-integer-of-root
    topic: definite-integrals
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      With $[t]$ the greatest integer not exceeding $t$, evaluate

      $$\int_0^{11}[\sqrt x\,]\,dx$$
    answer: '19'
    solution: |-
      The integrand is 0 on $[0,1)$, 1 on $[1,4)$, 2 on $[4,9)$ and 3 on $[9,11]$. The integral is $0+3+10+6=19$.
  - key: limit-with-integral
    topic: definite-integrals
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Evaluate

      $$\lim_{x\to0}\frac1{x^6}\int_0^{x^2}(1-\cos2t)\,dt$$
    options:
      - '$\dfrac13$'
      - '$\dfrac43$'
      - '$\dfrac23$'
      - '$\dfrac16$'
    answer: 'C'
    solution: |-
      The form is $0/0$. Differentiating the integral gives $2x(1-\cos2x^2)$, or $4x\sin^2(x^2)$. Dividing by $6x^5$ gives a ratio that tends to $4/6=2/3$.
  - key: several-periods
    topic: definite-integrals
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Evaluate

      $$\int_0^{5\pi}|\sin x+\sqrt3\cos x|\,dx$$
    options:
      - '$20$'
      - '$2$'
      - '$10$'
      - '$40$'
    answer: 'A'
    solution: |-
      The integrand is $2|\sin(x+\pi/3)|$, with period $\pi$. Each period contributes $2\times2=4$, so five periods give 20.

      Ignoring the modulus gives 2.
  - key: function-with-own-integral
    topic: definite-integrals
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A continuous function satisfies the equation below for all $x$. Find $f(3)$.

      $$f(x)=x^2+x\int_0^1f(t)\,dt$$
    options:
      - '$9$'
      - '$10$'
      - '$11$'
      - '$12$'
    answer: 'C'
    solution: |-
      The integral is a constant $c$, so $f(x)=x^2+cx$. Integrating from 0 to 1 gives $c=\frac13+\frac c2$, so $c=\frac23$. Then $f(3)=9+2=11$.
  - key: exponential-denominator
    topic: definite-integrals
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Evaluate

      $$\int_{-1}^1\frac{x^4+|x|}{1+3^x}\,dx$$
    options:
      - '$\dfrac75$'
      - '$\dfrac7{10}$'
      - '$\dfrac15$'
      - '$\dfrac7{20}$'
    answer: 'B'
    solution: |-
      Call the integral $I$, replace $x$ by $-x$ and add. The numerator is even, and

      $$\frac1{1+3^x}+\frac1{1+3^{-x}}=1$$

      So $2I=2\int_0^1(x^4+x)\,dx$, giving $I=\frac15+\frac12=\frac7{10}$.
  - key: weighted-trigonometric-fraction
    topic: definite-integrals
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Evaluate

      $$\int_0^\pi\frac{x\sin x}{4-\sin^2x}\,dx$$
    options:
      - '$\dfrac{\pi^2}{6}$'
      - '$\dfrac{\pi^2}{6\sqrt3}$'
      - '$\dfrac{\pi^2}{3\sqrt3}$'
      - '$\dfrac{\pi^2}{12\sqrt3}$'
    answer: 'B'
    solution: |-
      Replacing $x$ by $\pi-x$ and averaging changes the factor $x$ to $\pi/2$. With $u=\cos x$, the integral becomes

      $$\frac\pi2\int_{-1}^1\frac{du}{3+u^2}$$

      This is $\dfrac\pi2\cdot\dfrac2{\sqrt3}\cdot\dfrac\pi6=\dfrac{\pi^2}{6\sqrt3}$.
  - key: integral-of-inverse
    topic: definite-integrals
    type: numeric
    difficulty: 4
    mode: standard
    stem: |-
      Let $g$ be the inverse of $f(x)=x^3+x+1$. Evaluate

      $$\int_1^{11}g(y)\,dy$$
    answer: '14'
    solution: |-
      Put $y=f(x)$. As $f(0)=1$ and $f(2)=11$, the integral becomes

      $$\int_0^2x(3x^2+1)\,dx$$

      Its value is $12+2=14$.
  - key: logarithm-recurrence
    topic: definite-integrals
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      If $I_n=\int_1^e(\ln x)^n\,dx$, then $I_6-30I_4$ equals
    options:
      - '$e$'
      - '$-4e$'
      - '$7e$'
      - '$-5e$'
    answer: 'D'
    solution: |-
      By parts, $I_n=e-nI_{n-1}$. So $I_6=e-6(e-5I_4)$, which gives $I_6-30I_4=-5e$.
  - key: exponential-times-rational
    topic: definite-integrals
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Evaluate

      $$\int_0^1e^x\,\frac{x^2+5x+7}{(x+3)^2}\,dx$$
    options:
      - '$\dfrac{3e}4-\dfrac23$'
      - '$\dfrac{3e}4+\dfrac23$'
      - '$\dfrac{13e}{16}-\dfrac79$'
      - '$\dfrac e4-\dfrac13$'
    answer: 'A'
    solution: |-
      The numerator is $(x+2)(x+3)+1$. So the fraction is $f+f'$ with $f(x)=\dfrac{x+2}{x+3}$.

      An antiderivative is $e^xf(x)$, which gives $3e/4-2/3$.
  - key: inverse-tangent-over-square
    topic: definite-integrals
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Evaluate

      $$\int_{1/3}^{3}\frac{\tan^{-1}x+\ln x}{(1+x)^2}\,dx$$
    options:
      - '$\dfrac\pi8$'
      - '$\dfrac\pi4\ln3$'
      - '$\dfrac\pi8+\ln3$'
      - '$\dfrac\pi4$'
    answer: 'A'
    solution: |-
      Call the integral $I$. Replacing $x$ by $1/x$ keeps the limits and the denominator, and changes the numerator to $\cot^{-1}x-\ln x$. Adding the two forms,

      $$2I=\frac\pi2\int_{1/3}^3\frac{dx}{(1+x)^2}$$

      The last integral is $\frac34-\frac14=\frac12$, so $I=\pi/8$.
  - key: integral-equation-with-sine
    topic: definite-integrals
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A continuous function satisfies $f(x)=x^2+g(x)$ for all $x$, where

      $$g(x)=\int_0^xf(t)\sin(x-t)\,dt$$

      Then $\int_0^1f(x)\,dx$ equals
    options:
      - '$\dfrac{19}{60}$'
      - '$\dfrac5{12}$'
      - '$\dfrac{13}{12}$'
      - '$\dfrac7{20}$'
    answer: 'D'
    solution: |-
      Expand $\sin(x-t)$ and differentiate to get

      $$g'(x)=\int_0^xf(t)\cos(x-t)\,dt$$

      Differentiating again gives $g''=f-g=x^2$. As $g(0)=g'(0)=0$, we have $g(x)=x^4/12$.

      The required integral is $\frac13+\frac1{60}=\frac7{20}$.
  - key: minimise-over-parameter
    topic: definite-integrals
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      As $a$ takes all real values, find the least value of

      $$F(a)=\int_0^2|x^2-ax|\,dx$$
    options:
      - '$\dfrac{64}{81}$'
      - '$\dfrac{8-4\sqrt2}{3}$'
      - '$1$'
      - '$\dfrac{8-2\sqrt2}{3}$'
    answer: 'B'
    solution: |-
      $F$ decreases for $a\le0$ and increases for $a\ge2$. For $0\le a\le2$, splitting at $x=a$ gives

      $$F(a)=\frac{a^3}3-2a+\frac83$$

      $F'(a)=a^2-2$ changes from negative to positive at $a=\sqrt2$, where $F=(8-4\sqrt2)/3$. Assuming that the midpoint $a=1$ is best gives 1.
  - key: single-integral-condition
    topic: definite-integrals
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A real function $f$ is continuous on $[0,1]$. Let $P=\int_0^1(f(x))^2\,dx$ and $Q=\int_0^1f(\sqrt x)\,dx$. If $P+3=3Q$, then $\int_0^1(f(x))^3\,dx$ equals
    options:
      - '$\dfrac{27}{32}$'
      - '$\dfrac{54}5$'
      - '$\dfrac{27}8$'
      - '$\dfrac{27}4$'
    answer: 'D'
    solution: |-
      Substituting for $\sqrt x$ gives $Q=\int_0^12xf(x)\,dx$. Also $3=\int_0^19x^2\,dx$. So $P-3Q+3=0$ becomes

      $$\int_0^1(f(x)-3x)^2\,dx=0$$

      A continuous non-negative function with zero integral is zero throughout, so $f(x)=3x$. The integral of $27x^3$ is $27/4$.
  - key: squared-sine-ratio
    topic: definite-integrals
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Taking the integrand at each end point to be its limit, evaluate

      $$\int_0^\pi x\left(\frac{\sin5x}{\sin x}\right)^2dx$$
    options:
      - '$\dfrac{9\pi^2}2$'
      - '$5\pi^2$'
      - '$\dfrac{5\pi^2}2$'
      - '$\dfrac{25\pi^2}2$'
    answer: 'C'
    solution: |-
      Replacing $x$ by $\pi-x$ and averaging changes the factor $x$ to $\pi/2$. The ratio of sines equals

      $$1+2\cos2x+2\cos4x$$

      On squaring, the cross terms integrate to zero over $[0,\pi]$, and the squares give $\pi+2\pi+2\pi=5\pi$. The value is $5\pi^2/2$.
  - key: secant-squared-fraction
    topic: indefinite-integrals
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Apart from the constant of integration, find

      $$\int\frac{\sec^2x}{3+2\tan x}\,dx$$
    options:
      - '$2\ln|3+2\tan x|$'
      - '$\frac13\ln|3+2\tan x|$'
      - '$\frac12\ln|3+2\tan x|$'
      - '$\ln|3+2\tan x|$'
    answer: 'C'
    solution: |-
      Put $u=3+2\tan x$, so $\sec^2x\,dx=\frac12du$. The integral is $\frac12\ln|u|$, that is, $\frac12\ln|3+2\tan x|$.
  - key: reciprocal-quadratic
    topic: indefinite-integrals
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Apart from the constant of integration, find

      $$\int\frac{dx}{x^2+6x+25}$$
    options:
      - '$\dfrac15\tan^{-1}\dfrac{x+3}5$'
      - '$\dfrac14\tan^{-1}\dfrac{x+3}4$'
      - '$\dfrac18\ln\left|\dfrac{x-1}{x+7}\right|$'
      - '$\tan^{-1}\dfrac{x+3}4$'
    answer: 'B'
    solution: |-
      The denominator is $(x+3)^2+4^2$. The standard form for a sum of squares gives $\frac14\tan^{-1}\frac{x+3}4$. A logarithm arises only for a difference of squares.
  - key: power-times-exponential
    topic: indefinite-integrals
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Apart from the constant of integration, find

      $$\int x^5e^{x^3}\,dx$$
    options:
      - '$\frac16x^6e^{x^3}$'
      - '$(x^3-1)e^{x^3}$'
      - '$\frac13(x^3-1)e^{x^3}$'
      - '$\frac13(x^3+1)e^{x^3}$'
    answer: 'C'
    solution: |-
      With $u=x^3$, the integral is $\frac13\int ue^u\,du$. By parts this is $\frac13(u-1)e^u$, or $\frac13(x^3-1)e^{x^3}$.
