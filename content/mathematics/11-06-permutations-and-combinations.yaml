name: Permutations and Combinations
class: 11
examUnits: [Permutations and combinations]
streams: [JEE, MHTCET]
topics:
  - key: arrangements
    name: Arrangements
    remedy: |-
      Students fill the free positions first, allow a leading zero, or forget to divide for identical objects. Deal with the most restricted position first, and split into cases when one choice changes another. Use a block for objects that must be together and gaps for objects that must be apart.
  - key: selections
    name: Selections and distributions
    remedy: |-
      Choosing one required member first and the rest freely counts the same group several times. For an "at least" condition, add disjoint cases or subtract the unwanted selections from the total. Before distributing objects, ask whether they are identical and whether anyone may get none.
note: |-
  ### Decide what is being counted

  **Multiply** the choices for successive steps and **add** the counts for cases that cannot happen together. If swapping two chosen objects gives a different result, count permutations; otherwise count combinations.

  ### Arrangements

  - Fill the most restricted position first. A number cannot begin with zero.
  - **Together:** treat the group as one block, then arrange within it.
  - **No two together:** arrange the others, then choose from the gaps.
  - Divide by the factorial of the size of each set of identical objects.
  - Around a table, fix one person to remove rotations.

  ### Selections and distributions

  For "at least one", subtract the selections with none from the total. Sharing **identical** objects among people is the same as counting integer solutions of an equation; hand out any required minimum first. For **distinct** objects, let each object choose its recipient, and use inclusion and exclusion if nobody may be left out.
formulas:
  - key: permutations
    name: Permutations
    expression: '$${}^nP_r = \frac{n!}{(n - r)!}$$'
    note: 'Ordered choices of $r$ out of $n$ distinct objects, without repetition.'
  - key: combinations
    name: Combinations
    expression: '$$\binom nr = \frac{n!}{r!\,(n - r)!}$$'
    note: 'Also written ${}^nC_r$: unordered choices of $r$ out of $n$ distinct objects.'
  - key: pascals-rule
    name: Pascal's rule
    expression: '$$\binom nr + \binom n{r - 1} = \binom{n + 1}r$$'
    note: 'For integers with $1 \le r \le n$.'
  - key: repeated-objects
    name: Repeated objects
    expression: '$$N = \frac{n!}{p!\,q!\,r!}$$'
    note: 'Arrangements in a row of $n$ objects with $p$, $q$ and $r$ alike of three kinds and the rest distinct.'
  - key: circular-arrangements
    name: Circular arrangements
    expression: '$$N = (n - 1)!$$'
    note: 'For $n$ distinct objects when rotations are the same but reflections are different.'
  - key: sharing-identical-objects
    name: Sharing identical objects
    expression: '$$N = \binom{n + r - 1}{r - 1}$$'
    note: 'Ways to give $n$ identical objects to $r$ people, when a person may get none.'
questions:
  - key: three-offices
    topic: arrangements
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      In how many ways can a captain, a vice-captain and a treasurer be chosen from 9 students, if nobody holds two posts?
    options:
      - '$84$'
      - '$729$'
      - '$504$'
      - '$24$'
    answer: 'C'
    solution: |-
      The posts are different, so order matters: $9 \times 8 \times 7 = 504$. The value 84 counts groups of three without assigning the posts.
  - key: vowels-in-a-block
    topic: arrangements
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      How many arrangements of the letters of PAPAYAS have the three vowels together?
    options:
      - '$420$'
      - '$360$'
      - '$60$'
      - '$120$'
    answer: 'C'
    solution: |-
      Treat AAA as one block. With P, P, Y and S there are five objects, two of them alike, giving $5!/2! = 60$. The vowels are identical, so there is no extra factor of $3!$.
  - key: team-with-a-senior
    topic: selections
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A team of 4 is chosen from 3 seniors and 6 juniors. How many teams include at least one senior?
    options:
      - '$126$'
      - '$168$'
      - '$60$'
      - '$111$'
    answer: 'D'
    solution: |-
      Subtract the all-junior teams from the total: $\binom94 - \binom64 = 126 - 15 = 111$. Choosing one senior and then any three others gives 168, which counts some teams more than once.
  - key: triangles-on-parallel-lines
    topic: selections
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Five points are marked on one line and six on a parallel line. How many triangles have their vertices among these points?
    options:
      - '$150$'
      - '$165$'
      - '$75$'
      - '$135$'
    answer: 'D'
    solution: |-
      Of the $\binom{11}3 = 165$ triples, $\binom53 + \binom63 = 30$ are collinear. That leaves 135 triangles.
  - key: four-digit-even-numbers
    topic: arrangements
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      How many even four-digit numbers can be formed from the digits 0, 1, 3, 4, 7 and 8 without repeating a digit?
    answer: '156'
    solution: |-
      With 0 last there are $5 \times 4 \times 3 = 60$ numbers. With 4 or 8 last, the first digit cannot be 0, giving $2 \times 4 \times 4 \times 3 = 96$. The total is 156.
  - key: sharing-identical-pens
    topic: selections
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In how many ways can 14 identical pens be shared among three students so that each gets at least 2 and at most 7?
    options:
      - '$27$'
      - '$39$'
      - '$15$'
      - '$45$'
    answer: 'A'
    solution: |-
      Give each student 2 pens. The remaining 8 can be shared in $\binom{10}2 = 45$ ways. A given student gets 6 or more of these in $\binom42 = 6$ ways, and no two can do so together. The count is $45 - 18 = 27$.
  - key: round-table-conditions
    topic: arrangements
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Eight people sit at a round table; seatings that differ only by a rotation are the same. Asha must sit next to Bilal, and Charu must sit next to neither of them. The number of seatings is
    options:
      - '$1440$'
      - '$960$'
      - '$1200$'
      - '$480$'
    answer: 'B'
    solution: |-
      Fix Asha and Bilal in two adjacent seats, in 2 orders. Of the other six seats, Charu may take the 4 that do not touch the pair. The rest sit in $5!$ ways, so there are $2 \times 4 \times 120 = 960$ seatings.
  - key: no-equal-neighbours
    topic: arrangements
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      How many eight-digit numbers formed from the digits 1, 1, 1, 2, 2, 3, 3, 4 have no two equal digits next to each other?
    options:
      - '$384$'
      - '$360$'
      - '$240$'
      - '$600$'
    answer: 'A'
    solution: |-
      Arrange 2, 2, 3, 3, 4 in 30 ways and put the 1s in three of the six gaps: $30 \times 20 = 600$ numbers have no adjacent 1s.

      Among these, the block 22 appears in $12\binom53 = 120$, and so does 33. Both blocks appear in $6\binom43 = 24$.

      The count is $600 - 240 + 24 = 384$. Forgetting to add back the overlap gives 360.
