name: Linear Inequalities
class: 11
examUnits: []
streams: [MHTCET]
topics:
  - key: linear
    name: Linear inequalities and their uses
    remedy: |-
      Students forget to reverse the sign when dividing by a negative number, or take the union of conditions that must hold together. Solve each inequality separately and mark the overlap on a number line. Test one value from your answer, and each endpoint, in the original statement.
  - key: modulus-and-rational
    name: Modulus and rational inequalities
    remedy: |-
      Cross-multiplying by an expression of unknown sign is the main error. Bring everything to one side, mark the zeros of the numerator and denominator, and test each interval. Split a modulus where its inside is zero, and never include a zero of the denominator.
note: |-
  ### The rules

  Adding the same number to both sides keeps an inequality true, as does multiplying by a positive number. Multiplying or dividing by a **negative** number reverses it.

  A square bracket includes an endpoint and a round bracket excludes it. For conditions joined by **and**, take the intersection; for **or**, take the union. Check whether the variable is real, an integer or a natural number.

  ### Modulus

  Read $|x - a|$ as the distance from $a$. A distance less than $r$ gives one interval, while a distance greater than $r$ gives two rays. With several moduli, split the line wherever one of them is zero.

  ### Quotients

  - Move all terms to one side and combine them.
  - Mark the zeros of the numerator and denominator.
  - Test the sign in each interval.
  - Exclude every zero of the denominator.

  ### Word problems

  "At least" means $\ge$ and "at most" means $\le$. In a mixture, the total volume changes too.
formulas:
  - key: negative-multiplier
    name: Negative multiplier
    expression: '$$a < b \iff ac > bc$$'
    note: 'For $c < 0$. With $c > 0$ the direction is unchanged.'
  - key: reciprocals
    name: Reciprocals
    expression: '$$a < b \iff \frac1a > \frac1b$$'
    note: 'Holds when $a$ and $b$ are non-zero and have the same sign.'
  - key: modulus-below-a-bound
    name: Modulus below a bound
    expression: '$$|x| < r \iff -r < x < r$$'
    note: 'For $r > 0$. There is no solution when $r \le 0$.'
  - key: modulus-above-a-bound
    name: Modulus above a bound
    expression: '$$|x| > r \iff x \notin [-r, r]$$'
    note: 'For $r \ge 0$; that is, $x < -r$ or $x > r$.'
  - key: sign-of-a-quotient
    name: Sign of a quotient
    expression: '$$\frac{x - a}{x - b} < 0 \iff a < x < b$$'
    note: 'For $a < b$. The quotient is positive outside $[a, b]$.'
  - key: sum-of-distances
    name: Sum of distances
    expression: '$$|x - a| + |x - b| \ge |a - b|$$'
    note: 'Equality holds when $x$ lies between $a$ and $b$, endpoints included.'
questions:
  - key: negative-coefficient
    topic: linear
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The real solutions of $7 - 4x > 19$ are given by
    options:
      - '$x > 3$'
      - '$x > -3$'
      - '$x < -3$'
      - '$x < 3$'
    answer: 'C'
    solution: |-
      Subtracting 7 gives $-4x > 12$. Dividing by $-4$ reverses the sign, so $x < -3$.
  - key: double-inequality
    topic: linear
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The solution set of $-2 \le \dfrac{5 - 3x}{2} < 7$ is
    options:
      - '$[-3, 3)$'
      - '$(-3, 3]$'
      - '$(-\frac23, \frac73]$'
      - '$[3, \infty)$'
    answer: 'B'
    solution: |-
      Doubling and subtracting 5 gives $-9 \le -3x < 9$. Dividing by $-3$ gives $3 \ge x > -3$, so the included endpoint is 3.
  - key: printing-break-even
    topic: linear
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      One printer charges 900 rupees plus 14 rupees a booklet. Another charges 26 rupees a booklet with no fixed fee. Find the least number of booklets for which the first printer is strictly cheaper.
    answer: '76'
    solution: |-
      $900 + 14n < 26n$ gives $n > 75$. At 75 the costs are equal, so the least number is 76.
  - key: integers-within-modulus
    topic: modulus-and-rational
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      How many integers satisfy $|2x - 5| < 9$?
    options:
      - '$6$'
      - '$9$'
      - '$10$'
      - '$8$'
    answer: 'D'
    solution: |-
      $-9 < 2x - 5 < 9$ gives $-2 < x < 7$. The integers from $-1$ to $6$ number 8. Including both endpoints gives 10.
  - key: quotient-at-least-two
    topic: modulus-and-rational
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The solution set of $\dfrac{x + 4}{x - 1} \ge 2$ is
    options:
      - '$(1, 6]$'
      - '$[6, \infty)$'
      - '$[1, 6]$'
      - '$(-\infty, 6]$'
    answer: 'A'
    solution: |-
      Subtracting 2 gives $\frac{6 - x}{x - 1} \ge 0$, which holds for $1 < x \le 6$. Cross-multiplying without regard to the sign of $x - 1$ gives $x \le 6$.
  - key: diluting-syrup
    topic: linear
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A cook adds $x\,\mathrm{kg}$ of a $10\%$ sugar syrup to $12\,\mathrm{kg}$ of a $50\%$ syrup. The mixture has from $25\%$ to $30\%$ sugar by mass, inclusive, exactly when
    options:
      - '$12 \le x \le 24$'
      - '$20 \le x \le 30$'
      - '$8 \le x \le 12$'
      - '$12 \le x \le 20$'
    answer: 'D'
    solution: |-
      The mixture holds $6 + 0.1x$ kilograms of sugar in $12 + x$. The lower bound gives $6 + 0.1x \ge 3 + 0.25x$, so $x \le 20$. The upper gives $6 + 0.1x \le 3.6 + 0.3x$, so $x \ge 12$. Treating the added syrup as water gives $8 \le x \le 12$.
  - key: system-with-four-integers
    topic: linear
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Exactly four integers $x$ satisfy both $3x - 2 > x + 1$ and $2x + 1 \le a$. The set of possible values of the real number $a$ is
    options:
      - '$(11, 13]$'
      - '$[12, 14)$'
      - '$[11, 13)$'
      - '$[9, 11)$'
    answer: 'C'
    solution: |-
      The conditions are $x > 3/2$ and $x \le (a - 1)/2$. The four integers must be 2, 3, 4 and 5, so $5 \le (a - 1)/2 < 6$. Hence $11 \le a < 13$; at $a = 13$ the integer 6 also qualifies.
  - key: modulus-quotient-integers
    topic: modulus-and-rational
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      How many integers satisfy this inequality?

      $$\frac{|x - 2| + |x + 4| - 14}{|x - 1| - 3} \le 0$$
    options:
      - '$8$'
      - '$13$'
      - '$6$'
      - '$10$'
    answer: 'A'
    solution: |-
      The sum of distances from 2 and $-4$ equals 14 at $x = -8$ and $x = 6$. So the numerator is at most zero on $[-8, 6]$ and positive outside it.

      The denominator is negative on $(-2, 4)$, where the numerator is negative too, so that interval fails. It is zero at $-2$ and 4, and positive elsewhere.

      The solution is $[-8, -2) \cup (4, 6]$, with $6 + 2 = 8$ integers. Including the zeros of the denominator gives 10.
