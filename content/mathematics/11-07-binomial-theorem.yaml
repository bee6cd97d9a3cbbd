name: Binomial Theorem
class: 11
examUnits: [Binomial theorem and its simple applications]
streams: [JEE, MHTCET]
topics:
  - key: general-term
    name: General and middle terms
    remedy: |-
      Students take the $r$th term to contain $\binom nr$, and leave signs or numerical factors out of the power. Write $T_{r+1}$ with each part in brackets, including its sign. Collect the exponent of $x$ and solve for $r$, which must be a whole number from 0 to $n$.
  - key: sums-and-remainders
    name: Coefficient sums and remainders
    remedy: |-
      Students confuse the sum of the coefficients with $2^n$, or report a negative remainder. Substitute $x = 1$ and $x = -1$ into the actual expression to find coefficient sums. For a remainder, write the base as a multiple of the divisor plus or minus 1, and add the divisor if the result is negative.
note: |-
  ### The expansion

  For a positive integer $n$, $(a + b)^n$ has $n + 1$ terms. The powers of $a$ fall as those of $b$ rise, and always add to $n$. Binomial coefficients equally far from the two ends are equal.

  ### Finding one term

  - Write the **general term** and collect the powers of $x$.
  - Set the exponent to the value required; zero gives the constant term.
  - An even $n$ gives one middle term, and an odd $n$ gives two.
  - With roots of different primes, a term is rational when every exponent is an integer.

  ### Sums

  Putting $x = 1$ in a polynomial adds its coefficients. Combining this with $x = -1$ separates even and odd powers. A factor $r$ beside $\binom nr$ suggests differentiating, and a product of two binomial coefficients suggests multiplying two expansions.

  ### Remainders

  In $(km \pm 1)^n$ every term except the last is a multiple of $m$.
formulas:
  - key: binomial-theorem
    name: Binomial theorem
    expression: '$$(a + b)^n = \sum_{r=0}^n\binom nr a^{n-r}b^r$$'
    note: 'For a positive integer $n$; $\binom nr$ is also written ${}^nC_r$.'
  - key: general-term
    name: General term
    expression: '$$T_{r+1} = \binom nr a^{n-r}b^r$$'
    note: 'Term number $r + 1$ of $(a + b)^n$. For even $n$ the middle term has $r = n/2$.'
  - key: sum-of-binomial-coefficients
    name: Sum of binomial coefficients
    expression: '$$\sum_{r=0}^n\binom nr = 2^n$$'
    note: 'For $n \ge 1$, the terms with even $r$ and those with odd $r$ each add to $2^{n-1}$.'
  - key: ratio-of-neighbours
    name: Ratio of neighbours
    expression: '$$\frac{\binom nr}{\binom n{r-1}} = \frac{n - r + 1}{r}$$'
    note: 'For $1 \le r \le n$. Useful for consecutive coefficients and the greatest term.'
  - key: absorbing-a-factor
    name: Absorbing a factor
    expression: '$$r\binom nr = n\binom{n - 1}{r - 1}$$'
    note: 'For $1 \le r \le n$. Summing over $r$ gives $n\,2^{n-1}$.'
  - key: vandermondes-identity
    name: Vandermonde's identity
    expression: '$$\sum_r\binom mr\binom n{k - r} = \binom{m + n}k$$'
    note: 'Compares the coefficient of $x^k$ in $(1 + x)^m(1 + x)^n$ and in $(1 + x)^{m+n}$.'
questions:
  - key: middle-term-position
    topic: general-term
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The middle term in the expansion of $(x + 3y)^{14}$ is the
    options:
      - '9th term'
      - '6th term'
      - '8th term'
      - '7th term'
    answer: 'C'
    solution: |-
      There are 15 terms, so the 8th has seven on each side. It has $r = 7$, but the term number is $r + 1$.
  - key: cubic-coefficient
    topic: general-term
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The coefficient of $x^3$ in $(2 - x)^7$ is
    options:
      - '$-280$'
      - '$-35$'
      - '$560$'
      - '$-560$'
    answer: 'D'
    solution: |-
      The term is $\binom73 2^4(-x)^3 = -560x^3$. Using $2^3$ instead of $2^4$ gives $-280$.
  - key: sum-of-all-coefficients
    topic: sums-and-remainders
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The sum of all the coefficients in the expansion of $(2x^2 - 6x + 1)^5$ is
    options:
      - '$32$'
      - '$59049$'
      - '$-243$'
      - '$243$'
    answer: 'C'
    solution: |-
      Putting $x = 1$ adds the coefficients: $(2 - 6 + 1)^5 = -243$. The value $2^5$ is the sum only for an expression such as $(1 + x)^5$.
  - key: remainder-of-large-power
    topic: sums-and-remainders
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The remainder when $5^{43}$ is divided by 26 is
    options:
      - '$21$'
      - '$25$'
      - '$5$'
      - '$1$'
    answer: 'A'
    solution: |-
      $5^{43} = 5(26 - 1)^{21}$, which is a multiple of 26 minus 5. The remainder is $26 - 5 = 21$. Overlooking the odd power of $-1$ gives 5.
  - key: constant-term
    topic: general-term
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Find the term independent of $x$ in the expansion of $(1 + x^3)\left(x - \dfrac{2}{x^2}\right)^6$.
    answer: '-100'
    solution: |-
      The general term of the power is $\binom6r(-2)^rx^{6-3r}$. Its constant term ($r = 2$) is 60, and its coefficient of $x^{-3}$ ($r = 3$) is $-160$. Multiplying by $1 + x^3$ gives the constant $60 - 160 = -100$.
  - key: rational-terms
    topic: general-term
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      How many terms in the binomial expansion of $(\sqrt[4]3 + \sqrt[6]5)^{100}$ are rational?
    options:
      - '$17$'
      - '$5$'
      - '$8$'
      - '$9$'
    answer: 'D'
    solution: |-
      The general term contains $3^{(100-r)/4}\,5^{r/6}$. Both exponents are integers when $r$ is a multiple of 12. The values $0, 12, \dots, 96$ number 9; leaving out $r = 0$ gives 8.
  - key: greatest-coefficient
    topic: general-term
    type: multi
    difficulty: 4
    mode: standard
    stem: |-
      In the expansion of $(3 + 2x)^n$, where $n$ is a positive integer greater than 6, the coefficients of $x^5$ and $x^6$ are equal. Which statements are correct?
    options:
      - 'The middle term has the greatest coefficient.'
      - 'The coefficients add up to $5^{14}$.'
      - 'The expansion has 15 terms.'
      - 'No coefficient exceeds that of $x^5$.'
    answer: 'B, C, D'
    solution: |-
      The ratio of the coefficient of $x^r$ to that of $x^{r-1}$ is $\frac{2(n - r + 1)}{3r}$. It equals 1 at $r = 6$, so $n = 14$: there are 15 terms and the sum is $5^{14}$. The ratio exceeds 1 for $r < 6$ and is below 1 for $r > 6$, so $x^5$ and $x^6$ share the greatest coefficient, not the middle term in $x^7$.
  - key: weighted-squares-of-coefficients
    topic: sums-and-remainders
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      If the following holds, what is $k$?

      $$\sum_{r=0}^{12} r(12 - r)\binom{12}r^2 = k\binom{22}{11}$$
    options:
      - '$121$'
      - '$132$'
      - '$144$'
      - '$156$'
    answer: 'B'
    solution: |-
      Use $r\binom{12}r = 12\binom{11}{r-1}$ and $(12 - r)\binom{12}r = 12\binom{11}{11-r}$.

      The sum is 144 times the coefficient of $x^{10}$ in $(1 + x)^{11}(1 + x)^{11}$, that is, $144\binom{22}{10}$.

      Since $\binom{22}{10} = \frac{11}{12}\binom{22}{11}$, $k = 132$. Taking the coefficient of $x^{11}$ by mistake gives 144.
