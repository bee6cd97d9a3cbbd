name: Inverse Trigonometric Functions
class: 12
examUnits: [Trigonometry]
streams: [JEE, MHTCET]
topics:
  - key: principal-values
    name: Domains and principal values
    remedy: |-
      Students cancel $\sin^{-1}(\sin x)$ to $x$ even when $x$ is outside the principal range. Write the range first, then find the angle in it that has the same ratio. A negative input gives an angle greater than $\pi/2$ for $\cos^{-1}$ and $\cot^{-1}$, never a negative one.
  - key: identities
    name: Identities and equations
    remedy: |-
      The addition formula for $\tan^{-1}$ is often used without checking that $xy<1$. Estimate each angle first to see which quadrant the sum lies in. After taking the sine or tangent of an equation, substitute each root back, as false roots can appear.
note: |-
  ### Principal ranges

  - $\sin^{-1}x$ lies in $[-\pi/2,\pi/2]$ and $\cos^{-1}x$ in $[0,\pi]$. Both need $-1\le x\le1$.
  - $\tan^{-1}x$ lies in $(-\pi/2,\pi/2)$ and $\cot^{-1}x$ in $(0,\pi)$. Both accept every real number.
  - The inverse sine and inverse tangent are odd and increasing. The inverse cosine and inverse cotangent are decreasing.

  ### Simplifying

  Name the inverse function as an angle, draw a right triangle and read off the ratio that you need. Take its **sign** from the principal range.

  For $\sqrt{1-x^2}$ try $x=\sin\theta$; for $1+x^2$ try $x=\tan\theta$. Check that the new angle is in the principal range before cancelling a function with its inverse.

  ### Equations and series

  Use the complementary-angle identity to leave only one inverse function in an equation, and check every root. In a series, write each term as a **difference** of two inverse tangents so that the sum telescopes.
formulas:
  - key: complementary-sine-and-cosine
    name: Complementary sine and cosine
    expression: '$$\sin^{-1}x+\cos^{-1}x=\frac\pi2$$'
    note: 'Holds for $-1\le x\le1$.'
  - key: complementary-tangent-and-cotangent
    name: Complementary tangent and cotangent
    expression: '$$\tan^{-1}x+\cot^{-1}x=\frac\pi2$$'
    note: 'Holds for every real $x$.'
  - key: inverse-cosine-of-a-negative
    name: Inverse cosine of a negative
    expression: '$$\cos^{-1}(-x)=\pi-\cos^{-1}x$$'
    note: 'Holds for $-1\le x\le1$. The inverse cotangent follows the same rule for all real $x$.'
  - key: sum-of-inverse-tangents
    name: Sum of inverse tangents
    expression: '$$\begin{gathered}\tan^{-1}x+\tan^{-1}y\\=\tan^{-1}\frac{x+y}{1-xy}\end{gathered}$$'
    note: 'Holds for $xy<1$. Add $\pi$ on the right if $x,y>0$ and $xy>1$.'
  - key: difference-of-inverse-tangents
    name: Difference of inverse tangents
    expression: '$$\begin{gathered}\tan^{-1}x-\tan^{-1}y\\=\tan^{-1}\frac{x-y}{1+xy}\end{gathered}$$'
    note: 'Holds for $xy>-1$; used to telescope series.'
  - key: double-angle
    name: Double angle
    expression: '$$2\tan^{-1}x=\sin^{-1}\frac{2x}{1+x^2}$$'
    note: 'Holds for $-1\le x\le1$.'
  - key: inverse-sine-outside-the-principal-range
    name: Inverse sine outside the principal range
    expression: '$$\sin^{-1}(\sin x)=\pi-x$$'
    note: 'Holds for $\pi/2\le x\le3\pi/2$.'
questions:
  - key: sum-of-principal-values
    topic: principal-values
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Using principal values, evaluate

      $$\cos^{-1}\left(-\frac{\sqrt3}{2}\right)+\tan^{-1}(-1)$$
    options:
      - '$-\dfrac{5\pi}{12}$'
      - '$\dfrac{13\pi}{12}$'
      - '$\dfrac{19\pi}{12}$'
      - '$\dfrac{7\pi}{12}$'
    answer: 'D'
    solution: |-
      The principal values are $5\pi/6$ and $-\pi/4$, whose sum is $7\pi/12$. An inverse cosine is never negative, so the first angle is not $-\pi/6$.
  - key: domain-of-inverse-sine
    topic: principal-values
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The domain of $\sin^{-1}\dfrac{2x-3}{5}+\ln x$ is
    options:
      - '$(0,4]$'
      - '$(0,1]$'
      - '$[1,4]$'
      - '$[-1,4]$'
    answer: 'A'
    solution: |-
      The inverse sine needs $-5\le2x-3\le5$, that is, $-1\le x\le4$. The logarithm needs $x>0$. Both hold on $(0,4]$.
  - key: inverse-sine-of-sine
    topic: principal-values
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      With angles in radians, $\sin^{-1}(\sin4)$ equals
    options:
      - '$4$'
      - '$\pi-4$'
      - '$4-\pi$'
      - '$4-2\pi$'
    answer: 'B'
    solution: |-
      The result must lie in $[-\pi/2,\pi/2]$. Since $\sin(\pi-4)=\sin4$ and $\pi-4\approx-0.86$ is in that range, the value is $\pi-4$.
  - key: sine-of-double-angle
    topic: identities
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The value of $\sin\left(2\tan^{-1}\dfrac25\right)$ is
    options:
      - '$\dfrac{20}{21}$'
      - '$\dfrac{4}{\sqrt{29}}$'
      - '$\dfrac{21}{29}$'
      - '$\dfrac{20}{29}$'
    answer: 'D'
    solution: |-
      If $\tan\theta=2/5$ with $\theta$ acute, then $\sin\theta=2/\sqrt{29}$ and $\cos\theta=5/\sqrt{29}$. So $2\sin\theta\cos\theta=20/29$.

      The values $21/29$ and $20/21$ are $\cos2\theta$ and $\tan2\theta$.
  - key: obtuse-sum-equation
    topic: identities
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Find $x$, as a decimal, if

      $$\tan^{-1}5+\tan^{-1}x=\frac{3\pi}{4}$$
    answer: '1.5'
    solution: |-
      Move $\tan^{-1}5$ to the right and take tangents.

      $$x=\frac{-1-5}{1+(-1)(5)}=1.5$$

      Both angles lie between $\pi/4$ and $\pi/2$, so their sum is obtuse, as required.
  - key: weighted-sum-equation
    topic: identities
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Solve for $x$:

      $$3\sin^{-1}x+5\cos^{-1}x=\frac{17\pi}{6}$$
    options:
      - '$\dfrac12$'
      - '$-\dfrac{\sqrt3}{2}$'
      - '$-\dfrac12$'
      - '$\dfrac{\sqrt3}{2}$'
    answer: 'C'
    solution: |-
      The left side is $3\pi/2+2\cos^{-1}x$. So $\cos^{-1}x=2\pi/3$ and $x=-1/2$.
  - key: range-of-squares
    topic: principal-values
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      For $-1\le x\le1$, find the range of

      $$(\sin^{-1}x)^2+2(\cos^{-1}x)^2$$
    options:
      - '$\left[\dfrac{\pi^2}{4},\dfrac{9\pi^2}{4}\right]$'
      - '$\left[\dfrac{\pi^2}{6},\dfrac{9\pi^2}{4}\right]$'
      - '$\left[\dfrac{3\pi^2}{16},\dfrac{9\pi^2}{4}\right]$'
      - '$\left[\dfrac{\pi^2}{6},\dfrac{\pi^2}{2}\right]$'
    answer: 'B'
    solution: |-
      Put $t=\cos^{-1}x$, so $0\le t\le\pi$. The expression is $(\pi/2-t)^2+2t^2$, which equals

      $$3\left(t-\frac\pi6\right)^2+\frac{\pi^2}{6}$$

      Its least value is $\pi^2/6$, at $t=\pi/6$, and its greatest is $9\pi^2/4$, at $t=\pi$. Checking only the end points misses the minimum.
  - key: infinite-series
    topic: identities
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Evaluate

      $$\sum_{n=1}^{\infty}\cot^{-1}\frac{n^2+3n+1}{3}$$
    options:
      - '$\dfrac{3\pi}{4}$'
      - '$\pi$'
      - '$\dfrac\pi2$'
      - '$\dfrac\pi4$'
    answer: 'C'
    solution: |-
      The general term is $\tan^{-1}\dfrac{(n+3)-n}{1+n(n+3)}$, which is $\tan^{-1}(n+3)-\tan^{-1}n$.

      Three terms survive at each end. The last three tend to $3\pi/2$ in all. The first three are $\tan^{-1}1=\pi/4$ and $\tan^{-1}2+\tan^{-1}3=3\pi/4$, which total $\pi$.

      The sum is $3\pi/2-\pi=\pi/2$. Keeping only one term at each end gives $\pi/4$.
