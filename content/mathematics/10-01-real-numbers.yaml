name: Real Numbers
class: 10
examUnits: []
streams: [Foundation]
topics:
  - key: hcf-lcm
    name: HCF and LCM
    remedy: |-
      Students pick HCF or LCM from a word such as "greatest" without thinking about the situation. Ask whether the answer must divide the given numbers (HCF) or be divisible by them (LCM). The rule that HCF times LCM equals the product is for two numbers only.
  - key: primes
    name: Primes and irrationality
    remedy: |-
      It is often assumed that combining irrational numbers always gives an irrational number. Simplify the expression fully before deciding. For questions about squares or final zeros, write the prime factorisation and study the exponents instead of multiplying out.
note: |-
  ### Prime factorisation

  The **fundamental theorem of arithmetic** says that every composite number is a product of primes in exactly one way, apart from order.

  - The **HCF** uses the smallest power of each common prime.
  - The **LCM** uses the greatest power of every prime present.
  - A perfect square has only even exponents.
  - Each final zero needs one factor 2 and one factor 5.

  ### Word problems

  Use the HCF to cut or share quantities into the largest equal parts. Use the LCM to find when repeating events next happen together.

  ### Proving irrationality

  Suppose that $\sqrt p=a/b$ in lowest terms, where $p$ is prime. Then $a^2=pb^2$, so $p$ divides $a$. Substituting shows that $p$ divides $b$ too. This **contradicts** lowest terms, so the square root of a prime is irrational.
formulas:
  - key: prime-factorisation
    name: Prime factorisation
    expression: '$$n=p_1^{a_1}p_2^{a_2}\cdots p_k^{a_k}$$'
    note: 'Every integer $n>1$ has one such form, with distinct primes $p_i$, apart from order.'
  - key: product-of-hcf-and-lcm
    name: Product of HCF and LCM
    expression: '$$\mathrm{HCF}\times\mathrm{LCM}=ab$$'
    note: 'For two positive integers $a$ and $b$; it does not extend to three.'
  - key: hcf-of-prime-powers
    name: HCF of prime powers
    expression: '$$\mathrm{HCF}(p^m,p^n)=p^m$$'
    note: 'For $m\le n$. Apply it to each common prime $p$.'
  - key: lcm-of-prime-powers
    name: LCM of prime powers
    expression: '$$\mathrm{LCM}(p^m,p^n)=p^n$$'
    note: 'For $m\le n$. Apply it to every prime $p$ in either number.'
  - key: prime-dividing-a-square
    name: Prime dividing a square
    expression: '$$p\mid a^2\implies p\mid a$$'
    note: 'The bar means "divides"; $p$ is prime and $a$ is an integer.'
  - key: root-of-a-prime
    name: Root of a prime
    expression: '$$\sqrt p\ne\frac ab$$'
    note: 'For a prime $p$ and any integers $a$ and $b\ne0$: the root is irrational.'
questions:
  - key: common-factor
    topic: hcf-lcm
    type: single
    difficulty: 1
    mode: foundation
    stem: |-
      The HCF of $2^3\times3^2\times5$ and $2^2\times3^3\times7$ is
    options:
      - '$6$'
      - '$216$'
      - '$7560$'
      - '$36$'
    answer: 'D'
    solution: |-
      Take the smaller power of each common prime: $2^2\times3^2=36$. The number 7560 is the LCM.
  - key: buses-together
    topic: hcf-lcm
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      Buses on two routes leave a depot every 18 minutes and every 24 minutes. After leaving together, they next leave together in
    options:
      - '432 minutes'
      - '72 minutes'
      - '42 minutes'
      - '6 minutes'
    answer: 'B'
    solution: |-
      The time must be a multiple of both intervals. The LCM of $2\times3^2$ and $2^3\times3$ is 72.
  - key: final-zeros
    topic: primes
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      How many zeros are at the end of the number $2^5\times3^2\times5^3\times7$?
    options:
      - '$8$'
      - '$5$'
      - '$3$'
      - '$2$'
    answer: 'C'
    solution: |-
      Each final zero needs a pair of factors 2 and 5. There are only three fives, so there are three zeros.
  - key: surd-expressions
    topic: primes
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      Which number is rational?
    options:
      - '$\sqrt3\times\sqrt{12}$'
      - '$(1+\sqrt3)^2$'
      - '$\sqrt3\times\sqrt{15}$'
      - '$\sqrt3+\sqrt{12}$'
    answer: 'A'
    solution: |-
      $\sqrt3\times\sqrt{12}=\sqrt{36}=6$. The others are $3\sqrt3$, $4+2\sqrt3$ and $3\sqrt5$, which are irrational.
  - key: leftover-stationery
    topic: hcf-lcm
    type: single
    difficulty: 3
    mode: foundation
    stem: |-
      A teacher shares 130 pencils and 215 sheets equally among some children. She has 4 pencils and 5 sheets left over. The greatest possible number of children is
    options:
      - '$42$'
      - '$5$'
      - '$21$'
      - '$14$'
    answer: 'A'
    solution: |-
      She hands out 126 pencils and 210 sheets, so the number of children divides both. Their HCF is $2\times3\times7=42$.
