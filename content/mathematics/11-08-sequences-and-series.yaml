name: Sequences and Series
class: 11
examUnits: [Sequence and series]
streams: [JEE, MHTCET]
topics:
  - key: arithmetic
    name: Arithmetic progressions
    remedy: |-
      Students use $nd$ for $(n - 1)d$, or confuse the $n$th term with the sum of $n$ terms. Turn each fact into an equation in $a$ and $d$, and test your formula at $n = 1$. The number of terms is one more than the number of steps from first to last.
  - key: geometric
    name: Geometric progressions
    remedy: |-
      The infinite-sum formula is often used without checking that $|r| < 1$, and a negative ratio is overlooked after taking a square root. Divide one equation by another to remove the first term. Then test every value of $r$ against words such as positive, increasing or infinite.
  - key: means-and-series
    name: Means and other series
    remedy: |-
      Students quote a bound from the AM-GM inequality without checking that equality can occur. Split the terms so that their product or sum is constant, and find the values that make them equal. For an unfamiliar series, write the general term and try to express it as a difference.
note: |-
  ### Progressions

  An **arithmetic** progression has a constant difference, and terms equally far from its ends have the same sum. A **geometric** progression has a constant ratio, and such terms have the same product. For three unknown terms, use $a - d, a, a + d$ or $a/r, a, ar$.

  An infinite geometric series with non-zero terms has a sum only when $|r| < 1$. For any sequence, $a_n = S_n - S_{n-1}$ when $n \ge 2$.

  ### Means

  For positive numbers the arithmetic mean is at least the geometric mean, with equality only when **all the numbers are equal**. Inserting $n$ means between two numbers makes $n + 1$ steps.

  ### Other series

  - If each term is a difference $f(k) - f(k + 1)$, only the ends survive.
  - If each term is an arithmetic term times a geometric one, multiply the series by the ratio and subtract.
  - Terms common to two integer APs form an AP whose difference is the LCM of theirs.
formulas:
  - key: term-of-an-ap
    name: Term of an AP
    expression: '$$a_n = a + (n - 1)d$$'
    note: '$a$ is the first term and $d$ the common difference.'
  - key: sum-of-an-ap
    name: Sum of an AP
    expression: '$$S_n = \frac n2\,[2a + (n - 1)d]$$'
    note: 'Equal to $n$ times the average of the first and last terms.'
  - key: term-of-a-gp
    name: Term of a GP
    expression: '$$a_n = ar^{n-1}$$'
    note: '$a$ is the first term and $r$ the common ratio.'
  - key: sum-of-a-gp
    name: Sum of a GP
    expression: '$$S_n = \frac{a(r^n - 1)}{r - 1}$$'
    note: 'For $r \ne 1$. When $r = 1$ the sum is $na$.'
  - key: infinite-gp
    name: Infinite GP
    expression: '$$S_\infty = \frac{a}{1 - r}$$'
    note: 'Holds only for $|r| < 1$.'
  - key: am-gm-inequality
    name: AM-GM inequality
    expression: '$$\frac{a + b}{2} \ge \sqrt{ab}$$'
    note: 'For positive $a$ and $b$, with equality when $a = b$. It extends to any number of positive terms.'
  - key: sum-of-squares
    name: Sum of squares
    expression: '$$\sum_{k=1}^n k^2 = \frac{n(n + 1)(2n + 1)}{6}$$'
    note: 'The first $n$ natural numbers add to $n(n + 1)/2$, and their cubes to the square of that.'
questions:
  - key: falling-progression-term
    topic: arithmetic
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The 18th term of the progression $41, 37, 33, \dots$ is
    options:
      - '$-23$'
      - '$-31$'
      - '$-27$'
      - '$109$'
    answer: 'C'
    solution: |-
      $a_{18} = 41 + 17(-4) = -27$. Taking 18 steps instead of 17 gives $-31$.
  - key: term-from-sum
    topic: arithmetic
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The sum of the first $n$ terms of a sequence is $4n^2 - 3n$ for every $n$. Its 12th term is
    options:
      - '$89$'
      - '$93$'
      - '$97$'
      - '$540$'
    answer: 'A'
    solution: |-
      $a_{12} = S_{12} - S_{11} = 540 - 451 = 89$. The value 540 is the sum of all twelve terms.
  - key: paired-geometric-terms
    topic: geometric
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In a GP of positive terms, the first two terms add to 10 and the next two add to 90. The fifth term is
    options:
      - '$810$'
      - '$135/2$'
      - '$405$'
      - '$405/2$'
    answer: 'D'
    solution: |-
      Dividing the sums gives $r^2 = 9$, so $r = 3$. Then $a(1 + 3) = 10$ gives $a = 5/2$, and $ar^4 = 405/2$. The value 810 is the sum of the fifth and sixth terms.
  - key: numbers-from-means
    topic: means-and-series
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Two positive numbers have arithmetic mean 17 and geometric mean 15. The larger exceeds the smaller by
    options:
      - '$16$'
      - '$4$'
      - '$8$'
      - '$32$'
    answer: 'A'
    solution: |-
      $(a - b)^2 = (a + b)^2 - 4ab$, which is $34^2 - 900 = 256$. The difference is 16, and the numbers are 25 and 9.
  - key: common-terms
    topic: arithmetic
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Find the sum of the terms common to the progressions $2, 8, 14, \dots, 200$ and $4, 8, 12, \dots, 160$.
    answer: '1040'
    solution: |-
      The first common term is 8 and the common terms step by the LCM of 6 and 4, which is 12. The last one not exceeding 160 is 152, so there are 13 terms. Their sum is $13(8 + 152)/2 = 1040$.
  - key: infinite-sum-of-squares
    topic: geometric
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      An infinite GP has sum 12, and the squares of its terms have sum 36. Its first term is
    options:
      - '$36/5$'
      - '$15/2$'
      - '$3/5$'
      - '$24/5$'
    answer: 'D'
    solution: |-
      Divide $\frac{a^2}{1 - r^2} = 36$ by $\frac{a}{1 - r} = 12$ to get $\frac{a}{1 + r} = 3$. So $12(1 - r) = 3(1 + r)$, giving $r = 3/5$ and $a = 24/5$.
  - key: greatest-weighted-product
    topic: means-and-series
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Positive real numbers $x$ and $y$ satisfy $x + 3y = 10$. The greatest value of $x^2y^3$ is
    options:
      - '$256/3$'
      - '$32$'
      - '$128$'
      - '$3125/27$'
    answer: 'C'
    solution: |-
      Split the sum into $\frac x2, \frac x2, y, y, y$, whose mean is 2. By AM-GM, $x^2y^3/4 \le 2^5$, so $x^2y^3 \le 128$, with equality at $x = 4$ and $y = 2$. Setting $x = 3y$ gives only $3125/27$.
  - key: series-with-powers-of-two
    topic: means-and-series
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Evaluate this sum.

      $$\sum_{k=1}^{9}\frac{2^k(k^2 - 2k - 1)}{(k^2 + k)^2}$$
    options:
      - '$256/25$'
      - '$206/25$'
      - '$350/81$'
      - '$231/25$'
    answer: 'B'
    solution: |-
      Since $k^2 - 2k - 1 = 2k^2 - (k + 1)^2$ and the denominator is $k^2(k + 1)^2$, the general term is

      $$\frac{2^{k+1}}{(k + 1)^2} - \frac{2^k}{k^2}$$

      Only the ends survive, so the sum is $\frac{1024}{100} - 2 = \frac{206}{25}$. Ending at $2^9/9^2$ instead gives $350/81$.
