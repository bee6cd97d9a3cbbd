name: Number Systems
class: 9
examUnits: []
streams: [Foundation]
topics:
  - key: real-numbers
    name: Rational and irrational numbers
    remedy: |-
      Students call every endless decimal, or every number with a root sign, irrational. Simplify first, and remember that a repeating decimal is rational. To turn one into a fraction, multiply by powers of ten until the repeating tails match, then subtract.
  - key: surds
    name: Surds and exponents
    remedy: |-
      A frequent mistake is to add numbers under separate root signs. Roots split over products, not over sums, so take out square factors and collect like surds. A negative exponent means a reciprocal, not a negative answer.
note: |-
  ### Kinds of numbers

  A **rational** number can be written as $p/q$, with integers $p$ and $q$ and $q\ne0$. Its decimal either ends or repeats. An **irrational** number has a decimal that neither ends nor repeats. Together they make the **real numbers**, which fill the number line.

  - Between any two different numbers lie infinitely many of each kind.
  - A rational number plus an irrational number is irrational.
  - The sum or product of two irrational numbers may be rational.

  ### Surds

  Take out square factors before adding: $\sqrt{12}=2\sqrt3$. Only like surds can be combined. To **rationalise** a denominator with two terms, multiply the top and bottom by the same terms with the sign between them changed.

  ### Exponents

  In a fractional exponent, the denominator gives the root and the numerator gives the power. Take the root first to keep the numbers small.
formulas:
  - key: root-of-a-product
    name: Root of a product
    expression: '$$\sqrt{ab}=\sqrt a\,\sqrt b$$'
    note: 'Holds for $a,b\ge0$. There is no such rule for sums.'
  - key: rationalising
    name: Rationalising
    expression: '$$\frac1{\sqrt a+\sqrt b}=\frac{\sqrt a-\sqrt b}{a-b}$$'
    note: '$a$ and $b$ are positive and unequal.'
  - key: product-of-powers
    name: Product of powers
    expression: '$$a^ma^n=a^{m+n}$$'
    note: 'Holds for $a>0$ and rational $m$, $n$. For division, subtract the exponents.'
  - key: power-of-a-power
    name: Power of a power
    expression: '$$(a^m)^n=a^{mn}$$'
    note: 'Holds for $a>0$ and rational $m$, $n$.'
  - key: fractional-exponent
    name: Fractional exponent
    expression: '$$a^{m/n}=(\sqrt[n]a)^m$$'
    note: '$a>0$, $m$ is an integer and $n$ is a positive integer.'
  - key: negative-exponent
    name: Negative exponent
    expression: '$$a^{-n}=\frac1{a^n}$$'
    note: 'Holds for $a>0$ and rational $n$. Also $a^0=1$.'
questions:
  - key: classify-numbers
    topic: real-numbers
    type: single
    difficulty: 1
    mode: foundation
    stem: |-
      Which number is irrational?
    options:
      - '$\sqrt{49}$'
      - '$0.\overline{27}$'
      - '$\sqrt{18}$'
      - '$\dfrac{22}7$'
    answer: 'C'
    solution: |-
      18 is not a perfect square, so its root is irrational. The others equal $7$, $3/11$ and $22/7$, which are all ratios of integers.
  - key: repeating-decimal
    topic: real-numbers
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      Written as a fraction, $0.3888\ldots$ (only the 8 repeats) is
    options:
      - '$\dfrac{19}{50}$'
      - '$\dfrac{19}{45}$'
      - '$\dfrac7{18}$'
      - '$\dfrac{38}{99}$'
    answer: 'C'
    solution: |-
      If $x$ is the number, $100x-10x=35$. So $x=35/90=7/18$. The fraction $38/99$ would repeat both digits.
  - key: combine-surds
    topic: surds
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      $\sqrt{75}+\sqrt{12}-\sqrt{27}$ equals
    options:
      - '$2\sqrt{15}$'
      - '$10\sqrt3$'
      - '$20\sqrt3$'
      - '$4\sqrt3$'
    answer: 'D'
    solution: |-
      The terms are $5\sqrt3+2\sqrt3-3\sqrt3=4\sqrt3$. Combining the numbers under one root wrongly gives $\sqrt{60}$.
  - key: negative-fractional-power
    topic: surds
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      The value of $81^{-3/4}$ is
    options:
      - '$-27$'
      - '$\dfrac1{27}$'
      - '$-\dfrac1{27}$'
      - '$27$'
    answer: 'B'
    solution: |-
      The fourth root of 81 is 3, so the value is $3^{-3}=1/27$.
  - key: square-and-reciprocal
    topic: surds
    type: single
    difficulty: 3
    mode: foundation
    stem: |-
      If $x=\sqrt{10}+3$, then $x^2+\dfrac1{x^2}$ equals
    options:
      - '$42$'
      - '$40$'
      - '$34$'
      - '$38$'
    answer: 'D'
    solution: |-
      Rationalising gives $1/x=\sqrt{10}-3$, so $x+1/x=2\sqrt{10}$. Squaring and subtracting 2 gives $40-2=38$.
