name: Probability
class: 11
examUnits: [Statistics and probability]
streams: [JEE, MHTCET]
topics:
  - key: events
    name: Events and the addition rule
    remedy: |-
      Students add the probabilities of overlapping events, or multiply them without being told that they are independent. Draw a Venn diagram and enter the probability of the intersection first. Translate "neither", "only" and "exactly one" into regions, and check that the regions add to 1.
  - key: equally-likely-outcomes
    name: Probability by counting
    remedy: |-
      The usual error is to count favourable outcomes with order and the total without it, or to treat the sums of two dice as equally likely. State the equally likely sample space first, and count both numbers in the same way. For "at least one", count the complement.
note: |-
  ### Events

  The **sample space** lists all the outcomes, and an event is a subset of it. Events are **mutually exclusive** if no two can occur together, and **exhaustive** if at least one must occur. If events have both properties, their probabilities add to 1.

  ### From words to sets

  - "A or B" and "at least one" mean $A \cup B$.
  - "Both" means $A \cap B$.
  - "A but not B" means $A \cap B'$.
  - "Neither" means the complement of $A \cup B$.

  ### Counting outcomes

  Dividing favourable outcomes by all outcomes works only when they are **equally likely**. Treat dice, coins and balls as distinguishable even when they look alike: two dice have 36 outcomes. Use combinations for objects drawn together, and permutations when order matters, but use the same method above and below the line.

  An intersection can never be more likely than either event, and a union never less likely.
formulas:
  - key: equally-likely-outcomes
    name: Equally likely outcomes
    expression: '$$P(A) = \frac{n(A)}{n(S)}$$'
    note: 'For a finite sample space $S$ whose outcomes are equally likely.'
  - key: complement
    name: Complement
    expression: '$$P(A'') = 1 - P(A)$$'
    note: '$A''$ is the event that $A$ does not occur.'
  - key: addition-rule
    name: Addition rule
    expression: '$$\begin{aligned}P(A \cup B) &= P(A) + P(B) \\ &\quad - P(A \cap B)\end{aligned}$$'
    note: 'For any two events. The last term is zero if they are mutually exclusive.'
  - key: one-event-only
    name: One event only
    expression: '$$P(A - B) = P(A) - P(A \cap B)$$'
    note: 'The probability that $A$ occurs and $B$ does not.'
  - key: neither-event
    name: Neither event
    expression: '$$P(A'' \cap B'') = 1 - P(A \cup B)$$'
    note: 'Follows from De Morgan''s law, for any two events.'
  - key: odds-in-favour
    name: Odds in favour
    expression: '$$P(A) = \frac{a}{a + b}$$'
    note: 'When the odds in favour of $A$ are $a : b$, so that the odds against are $b : a$.'
questions:
  - key: exclusive-die-events
    topic: events
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A die is rolled once. Which event is mutually exclusive with getting a multiple of 3?
    options:
      - 'Getting a prime number'
      - 'Getting a number above four'
      - 'Getting an even number'
      - 'Getting a perfect square'
    answer: 'D'
    solution: |-
      The multiples of 3 are 3 and 6, and the perfect squares 1 and 4 include neither. The primes include 3, while the even numbers and those above four include 6.
  - key: neither-event
    topic: events
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      If $P(E) = 0.55$, $P(F) = 0.35$ and $P(E \cap F) = 0.2$, the probability that neither event occurs is
    options:
      - '$0.3$'
      - '$0.1$'
      - '$0.7$'
      - '$0.8$'
    answer: 'A'
    solution: |-
      $P(E \cup F) = 0.55 + 0.35 - 0.2 = 0.7$, so neither occurs with probability $0.3$. Forgetting the overlap gives $0.1$.
  - key: dice-difference
    topic: equally-likely-outcomes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Two fair dice are rolled. The probability that the numbers differ by exactly 2 is
    options:
      - '$1/6$'
      - '$2/9$'
      - '$4/21$'
      - '$1/9$'
    answer: 'B'
    solution: |-
      The pairs $(1, 3)$, $(2, 4)$, $(3, 5)$ and $(4, 6)$ each occur in two orders. The probability is $8/36 = 2/9$.
  - key: matching-pens
    topic: equally-likely-outcomes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Two pens are drawn together at random from a box of 5 blue and 4 black pens. The probability that they have the same colour is
    options:
      - '$5/9$'
      - '$5/18$'
      - '$4/9$'
      - '$41/81$'
    answer: 'C'
    solution: |-
      Of the $\binom92 = 36$ pairs, 10 are blue and 6 are black. The probability is $16/36 = 4/9$. Drawing with replacement would give $41/81$.
  - key: exactly-one-event
    topic: events
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      The probability that exactly one of the events $E$ and $F$ occurs is $0.45$, and the probability that neither occurs is $0.3$. If $P(E) = 0.4$, find $P(F)$ to two decimal places.
    answer: '0.55'
    solution: |-
      $P(E \cup F) = 0.7$, so $P(E \cap F) = 0.7 - 0.45 = 0.25$. Then $P(F) = 0.7 - 0.4 + 0.25 = 0.55$.
  - key: two-people-between
    topic: equally-likely-outcomes
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Eight people, including Meera and Naveen, stand in a row in random order. The probability that exactly two people stand between these two is
    options:
      - '$3/14$'
      - '$5/28$'
      - '$5/56$'
      - '$1/7$'
    answer: 'B'
    solution: |-
      Their two positions form one of $\binom82 = 28$ equally likely pairs. The positions must differ by 3, which happens for the 5 pairs from $(1, 4)$ to $(5, 8)$. The probability is $5/28$.
  - key: possible-values-of-probability
    topic: events
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Events $E$ and $F$ satisfy $P(E) = 2P(F)$, and the probability that exactly one of them occurs is $\frac35$. The set of all possible values of $P(F)$ is
    options:
      - '$[\frac15, \frac7{15}]$'
      - '$[\frac15, \frac12]$'
      - '$[\frac3{10}, \frac7{15}]$'
      - '$[\frac15, \frac35]$'
    answer: 'A'
    solution: |-
      Let $p = P(F)$ and $q = P(E \cap F)$. Exactly one occurs with probability $3p - 2q = \frac35$.

      No region of the Venn diagram can be negative. The overlap needs $q \ge 0$, so $p \ge \frac15$. The outside needs $\frac35 + q \le 1$, so $p \le \frac7{15}$. The condition $q \le p$ gives only $p \le \frac35$, which then holds.

      Checking $P(E) \le 1$ instead of the union gives the wrong upper bound $\frac12$.
  - key: obtuse-triangle-in-polygon
    topic: equally-likely-outcomes
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Three distinct vertices of a regular 12-sided polygon are chosen at random. The probability that the triangle they form is obtuse or isosceles (equilateral included) is
    options:
      - '$39/55$'
      - '$43/55$'
      - '$34/55$'
      - '$37/55$'
    answer: 'D'
    solution: |-
      There are $\binom{12}3 = 220$ triangles. An obtuse one lies strictly within a semicircle: choose its first vertex and two of the next five, giving $12\binom52 = 120$.

      An isosceles triangle cuts off arcs of $k$, $k$ and $12 - 2k$ sides. Those with $k = 1, 2$ are obtuse and already counted. The values $k = 3$ and $k = 5$ add 12 each, and $k = 4$ adds 4 equilateral triangles.

      The probability is $148/220 = 37/55$. Counting each equilateral triangle three times gives $39/55$.
