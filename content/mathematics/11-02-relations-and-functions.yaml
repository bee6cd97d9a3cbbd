name: Relations and Functions
class: 11
examUnits: ['Sets, relations and functions']
streams: [JEE, MHTCET]
topics:
  - key: relations
    name: Cartesian products and relations
    remedy: |-
      Students treat $(a, b)$ and $(b, a)$ as the same pair, or confuse the number of pairs with the number of relations. Fix the first coordinate and list its partners in order. A relation is any subset of $A \times B$, while a function uses every first coordinate exactly once.
  - key: domain-and-range
    name: Domain and range
    remedy: |-
      Students check one restriction and miss another, or include an endpoint that makes a denominator zero. List the condition for every root, logarithm and denominator, and intersect them on a number line. For a range, solve $y = f(x)$ for $x$ and test each boundary value separately.
  - key: standard-functions
    name: Standard functions and functional equations
    remedy: |-
      The greatest integer of a negative number is often rounded towards zero, though $[-2.3] = -3$. Write $x = n + t$ with $n$ an integer and $0 \le t < 1$, and split modulus functions into cases. In a functional equation, substitute so as to get a second equation in the same unknowns.
note: |-
  ### Relations

  $A \times B$ is the set of **ordered** pairs with first entry in $A$ and second in $B$. A relation is any subset of it. A **function** pairs every element of $A$ with exactly one element of $B$. Its range may be smaller than its codomain.

  ### Finding a domain

  - A denominator must not be zero.
  - The expression under a square root must be at least zero.
  - The argument of a logarithm must be positive; its base must be positive and not 1.

  Find the domain **before** simplifying.

  ### Finding a range

  Complete the square for a quadratic. For a ratio of quadratics, set it equal to $y$ and require a real solution for $x$, checking separately the value of $y$ that removes the square term. Reject any $y$ that comes only from a zero of the denominator.

  ### Standard functions

  The modulus measures distance from zero. The greatest integer function rounds **down**, even for negative numbers. The signum function takes only the values $-1$, $0$ and $1$.
formulas:
  - key: size-of-a-product
    name: Size of a product
    expression: '$$n(A \times B) = pq$$'
    note: '$A$ has $p$ elements and $B$ has $q$ elements.'
  - key: number-of-relations
    name: Number of relations
    expression: '$$N = 2^{pq}$$'
    note: 'Relations from a set of $p$ elements to one of $q$ elements, including the empty relation.'
  - key: number-of-functions
    name: Number of functions
    expression: '$$N = q^p$$'
    note: 'Functions from a set of $p$ elements to one of $q$ elements.'
  - key: modulus
    name: Modulus
    expression: '$$\sqrt{x^2} = |x|$$'
    note: 'For every real $x$; it equals $-x$ when $x < 0$.'
  - key: greatest-integer
    name: Greatest integer
    expression: '$$[x] \le x < [x] + 1$$'
    note: '$[x]$ is the greatest integer not exceeding $x$; $[x + n] = [x] + n$ for an integer $n$.'
  - key: fractional-part
    name: Fractional part
    expression: '$$\{x\} = x - [x]$$'
    note: 'It lies in $[0, 1)$ for every real $x$ and has period 1.'
questions:
  - key: identify-function
    topic: relations
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which relation is a function from $\{1, 2, 3\}$ to $\{4, 5\}$?
    options:
      - '$\{(1, 4), (2, 5)\}$'
      - '$\{(4, 1), (5, 2), (5, 3)\}$'
      - '$\{(1, 4), (1, 5), (3, 4)\}$'
      - '$\{(1, 5), (2, 5), (3, 5)\}$'
    answer: 'D'
    solution: |-
      Each of 1, 2 and 3 must appear exactly once as a first entry. Only the relation that sends all three to 5 does this. Different inputs may share an output.
  - key: pairs-under-a-bound
    topic: relations
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A relation on $\{1, 2, 3, 4, 5, 6\}$ consists of the pairs $(a, b)$ with $2a + b \le 9$. How many ordered pairs does it contain?
    answer: '15'
    solution: |-
      For $a = 1, 2, 3, 4$ the bound on $b$ is $7, 5, 3, 1$. Since $b$ cannot exceed 6, the count is $6 + 5 + 3 + 1 = 15$.
  - key: quotient-of-roots-domain
    topic: domain-and-range
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The domain of the real function $f(x) = \dfrac{\sqrt{x + 3}}{\sqrt{5 - x}}$ is
    options:
      - '$[-3, 5)$'
      - '$(-3, 5)$'
      - '$(-3, 5]$'
      - '$[-3, 5]$'
    answer: 'A'
    solution: |-
      The numerator needs $x \ge -3$. The denominator must be real and non-zero, so $x < 5$. A zero numerator is allowed, so $-3$ is included.
  - key: greatest-integer-value
    topic: standard-functions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Let $f(x) = [x] + [2x] + |x|$, where $[t]$ is the greatest integer not exceeding $t$. Then $f(-1.2)$ equals
    options:
      - '$-4.8$'
      - '$-6.2$'
      - '$-3.8$'
      - '$-1.8$'
    answer: 'C'
    solution: |-
      $[-1.2] = -2$, $[-2.4] = -3$ and $|-1.2| = 1.2$, which add to $-3.8$. Rounding towards zero gives $-1.8$.
  - key: reflected-argument-equation
    topic: standard-functions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      If $2f(x) + f(3 - x) = x^2$ for all real $x$, then $f(4)$ equals
    options:
      - '$-14/3$'
      - '$31/3$'
      - '$16/3$'
      - '$11$'
    answer: 'B'
    solution: |-
      Putting $x = 4$ gives $2f(4) + f(-1) = 16$, and $x = -1$ gives $2f(-1) + f(4) = 1$. Doubling the first and subtracting the second gives $3f(4) = 31$. The value $-14/3$ is $f(-1)$.
  - key: root-of-quadratic-range
    topic: domain-and-range
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The range of the real function $f(x) = 5 - \sqrt{7 + 6x - x^2}$ is
    options:
      - '$[-11, 5]$'
      - '$[1, 9]$'
      - '$[1, 5]$'
      - '$[-1, 7]$'
    answer: 'C'
    solution: |-
      The expression under the root is $16 - (x - 3)^2$, so the root takes every value from 0 to 4. Hence $f$ ranges over $[1, 5]$. The interval $[-1, 7]$ is the domain.
  - key: common-factor-range
    topic: domain-and-range
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The range of the real function $f(x) = \dfrac{x^2 - x - 6}{x^2 - 4x + 3}$ is
    options:
      - '$\mathbb R - \{1\}$'
      - '$\mathbb R - \{1, \frac52\}$'
      - '$\mathbb R - \{-2, \frac52\}$'
      - '$\mathbb R - \{1, 3\}$'
    answer: 'B'
    solution: |-
      For $x \ne 1, 3$, $f(x) = \frac{x + 2}{x - 1}$. Solving gives $x = \frac{y + 2}{y - 1}$, so $y \ne 1$. The value $y = 5/2$ would need $x = 3$, which is outside the domain, so it is missing too.
  - key: floor-quadratic-equation
    topic: standard-functions
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $[x]$ be the greatest integer not exceeding $x$. The sum of the squares of all real solutions of $x^2 - 6[x] + 5 = 0$ is
    options:
      - '$26$'
      - '$64$'
      - '$96$'
      - '$65$'
    answer: 'D'
    solution: |-
      Put $n = [x]$. Then $x^2 = 6n - 5$, so $n \ge 1$ and $x$ is positive. We need $n^2 \le 6n - 5 < (n + 1)^2$.

      The left inequality gives $1 \le n \le 5$. The right is $n^2 - 4n + 6 > 0$, which always holds.

      So $x^2 = 1, 7, 13, 19, 25$, with sum 65. Keeping only the integer solutions gives 26.
