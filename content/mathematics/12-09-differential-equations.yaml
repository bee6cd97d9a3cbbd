name: Differential Equations
class: 12
examUnits: [Differential equations]
streams: [JEE, MHTCET]
topics:
  - key: separable
    name: Order, degree and separable equations
    remedy: |-
      Students take the largest power anywhere in the equation as the degree, when only the power of the highest derivative counts. In solving, they add the constant after exponentiating instead of when integrating. Write the constant at once, and check that the solution fits both the equation and the initial value.
  - key: linear
    name: Homogeneous and linear equations
    remedy: |-
      The integrating factor is often read off before the coefficient of the derivative has been made 1, or with its sign lost. Write the standard form first. If the equation is not linear in $y$, try $x$ as the dependent variable, or put $y=vx$ when only $y/x$ appears.
note: |-
  ### Order and degree

  The **order** is that of the highest derivative. The **degree** is the power of that derivative, and is defined only when the equation is a polynomial in its derivatives. A general solution has as many independent constants as the order; a particular solution has none.

  ### Recognising the method

  - **Separable:** collect each variable with its own differential and integrate both sides.
  - **Homogeneous:** the slope depends only on $y/x$. Put $y=vx$ and separate.
  - **Linear:** write $y'+Py=Q$ and multiply by the integrating factor. The left side becomes the derivative of a product.
  - If none fits, try $dx/dy$, or look for the differential of $xy$ or $x/y$.

  ### Finishing

  Add the constant when you integrate, then use the given point. Dividing by an expression in $y$ can lose a constant solution, so check it separately.
formulas:
  - key: separable-equation
    name: Separable equation
    expression: '$$\int\frac{dy}{g(y)}=\int f(x)\,dx$$'
    note: 'Solves $y''=f(x)g(y)$ where $g(y)\ne0$.'
  - key: homogeneous-substitution
    name: Homogeneous substitution
    expression: '$$\frac{dy}{dx}=v+x\frac{dv}{dx}$$'
    note: 'Follows from $y=vx$; use it when the slope is a function of $y/x$.'
  - key: integrating-factor
    name: Integrating factor
    expression: '$$\mu=e^{\int P\,dx}$$'
    note: 'For $y''+Py=Q$, where $P$ and $Q$ depend only on $x$.'
  - key: solution-of-a-linear-equation
    name: Solution of a linear equation
    expression: '$$y\mu=\int Q\mu\,dx+C$$'
    note: '$\mu$ is the integrating factor of $y''+Py=Q$.'
  - key: growth-and-decay
    name: Growth and decay
    expression: '$$N=N_0e^{kt}$$'
    note: 'Solves $dN/dt=kN$ with initial value $N_0$; decay has $k<0$.'
  - key: differential-of-a-quotient
    name: Differential of a quotient
    expression: '$$d\left(\frac xy\right)=\frac{y\,dx-x\,dy}{y^2}$$'
    note: 'Holds for $y\ne0$. Similarly, $d(xy)=x\,dy+y\,dx$.'
questions:
  - key: order-and-degree
    topic: separable
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      State the order and the degree, respectively, of

      $$(y''')^2+x(y')^5=\sin x$$
    options:
      - '2 and 3'
      - '3 and not defined'
      - '3 and 5'
      - '3 and 2'
    answer: 'D'
    solution: |-
      The highest derivative is the third, and its power is 2. The term $\sin x$ contains no derivative, so the degree is still defined.
  - key: separable-initial-value
    topic: separable
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      If $\dfrac{dy}{dx}=3x^2y$ and $y(0)=2$, then $y(1)$ equals
    options:
      - '$e^3$'
      - '$2e^3$'
      - '$2e$'
      - '$e+1$'
    answer: 'C'
    solution: |-
      Separating gives $\ln y=x^3+C$, so $y=2e^{x^3}$ and $y(1)=2e$. Adding the constant after exponentiating wrongly gives $e+1$.
  - key: find-integrating-factor
    topic: linear
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The equation $xy'-3y=x^5$, for $x>0$, is written in the form $y'+Py=Q$. An integrating factor of that form is
    options:
      - '$-3\ln x$'
      - '$x^3$'
      - '$e^{-3x}$'
      - '$x^{-3}$'
    answer: 'D'
    solution: |-
      Dividing by $x$ gives $P=-3/x$. The factor is $e^{-3\ln x}=x^{-3}$.
  - key: exponential-trial-solution
    topic: separable
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      For which values of $m$ is $y=e^{mx}$ a solution of $y''-y'-12y=0$?
    options:
      - '$6$ and $-2$'
      - '$4$ and $-3$'
      - '$4$ and $3$'
      - '$-4$ and $3$'
    answer: 'B'
    solution: |-
      Substituting gives $(m^2-m-12)e^{mx}=0$. The exponential is never zero, so $m=4$ or $m=-3$.
  - key: draining-tank
    topic: separable
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      The depth of water in a draining tank falls at a rate proportional to the square root of the depth. It falls from 100 cm to 64 cm in the first 6 minutes. How many minutes does the tank take to empty, counted from the start?
    answer: '30'
    solution: |-
      From $dh/dt=-k\sqrt h$, we get $\sqrt h=10-kt/2$. As $\sqrt h=8$ at $t=6$, $k/2=1/3$. So $h=0$ at $t=30$.
  - key: homogeneous-with-exponential
    topic: linear
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      If $xy'=y+xe^{-y/x}$ for $x\ge1$ and $y(1)=0$, then $y(e)$ equals
    options:
      - '$e\ln2$'
      - '$\ln2$'
      - '$-e\ln2$'
      - '$2e$'
    answer: 'A'
    solution: |-
      Putting $y=vx$ gives $xv'=e^{-v}$, so $e^v=\ln x+1$. At $x=e$, $v=\ln2$ and $y=e\ln2$. Stopping at $v$ gives $\ln2$.
  - key: curve-through-point
    topic: linear
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A curve with $y>0$ passes through $(1,1)$ and satisfies $(2x+y^4)\,dy=y\,dx$. When $y=2$, the value of $x$ is
    options:
      - '$\dfrac{17}2$'
      - '$10$'
      - '$\dfrac52$'
      - '$8$'
    answer: 'B'
    solution: |-
      The equation is linear in $x$.

      $$\frac{dx}{dy}-\frac2yx=y^3$$

      The factor $y^{-2}$ gives $x/y^2=y^2/2+C$, and the point gives $C=1/2$. At $y=2$, $x=4(5/2)=10$.
  - key: tangent-intercept-curve
    topic: linear
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A curve $y=f(x)$, defined for $x>0$, passes through $(4,\frac3{20})$. The tangent at each point $(x,y)$ has $y$-intercept $x^2y^2$. The greatest value of $f$ is
    options:
      - '$\dfrac14$'
      - '$2$'
      - '$\dfrac3{17}$'
      - '$\dfrac38$'
    answer: 'A'
    solution: |-
      The intercept condition is $y-xy'=x^2y^2$. Dividing by $y^2$ gives $(x/y)'=x^2$, so $x/y=x^3/3+C$. The given point makes $C=16/3$.

      $$f(x)=\frac{3x}{x^3+16}$$

      The derivative has the sign of $16-2x^3$, so the maximum is $f(2)=1/4$.
