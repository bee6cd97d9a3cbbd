name: Sets
class: 11
examUnits: ['Sets, relations and functions']
streams: [JEE, MHTCET]
topics:
  - key: subsets
    name: Subsets and power sets
    remedy: |-
      Students confuse an element with a subset, and forget the empty set when counting. List the elements first, treating anything inside inner braces as one object. To count subsets under a condition, decide for each element how many choices it has, or count the complement.
  - key: operations
    name: Set operations and counting
    remedy: |-
      The usual slip is to read the number in both of two sets as the number in exactly those two. Draw a Venn diagram and fill it from the innermost region outwards. Check that no region is negative and that all regions, including the outside, add up to the total.
note: |-
  ### Elements and subsets

  Order and repetition do not matter in a set. The statement $a \in A$ is about one element, while $B \subseteq A$ says that every element of $B$ lies in $A$. The empty set is a subset of every set, but $\{\varnothing\}$ has one element. The **power set** is the set of all subsets.

  ### Operations

  - $A \cup B$ holds what is in at least one set, and $A \cap B$ what is in both.
  - $A - B$ holds what is in $A$ but not in $B$.
  - Taking a complement swaps union and intersection.
  - $A \subseteq B$ exactly when $A \cap B = A$.

  ### Counting

  Adding the sizes of sets counts each overlap more than once, so subtract the pairwise overlaps and add back the triple overlap. Watch the words **only**, **exactly** and **at least**. To count pairs of subsets, assign each element to one region of the Venn diagram and multiply the choices.
formulas:
  - key: number-of-subsets
    name: Number of subsets
    expression: '$$n(P(A)) = 2^m$$'
    note: '$A$ has $m$ elements and $P(A)$ is its power set, which includes $\varnothing$ and $A$.'
  - key: union-of-two-sets
    name: Union of two sets
    expression: '$$|A \cup B| = |A| + |B| - |A \cap B|$$'
    note: '$|A|$, also written $n(A)$, is the number of elements of a finite set.'
  - key: union-of-three-sets
    name: Union of three sets
    expression: '$$|A \cup B \cup C| = S_1 - S_2 + S_3$$'
    note: '$S_1$ adds the three sizes, $S_2$ adds the three pairwise intersections and $S_3 = |A \cap B \cap C|$.'
  - key: de-morgans-law
    name: De Morgan's law
    expression: '$$(A \cup B)'' = A'' \cap B''$$'
    note: 'A prime is the complement in the universal set. Likewise $(A \cap B)'' = A'' \cup B''$.'
  - key: difference-of-sets
    name: Difference of sets
    expression: '$$A - B = A \cap B''$$'
    note: 'The elements of $A$ outside $B$. For finite sets there are $|A| - |A \cap B|$ of them.'
  - key: symmetric-difference
    name: Symmetric difference
    expression: '$$A \triangle B = (A - B) \cup (B - A)$$'
    note: 'The elements that lie in exactly one of the two sets.'
questions:
  - key: nested-set-membership
    topic: subsets
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      If $S = \{2, \{5, 7\}, 9\}$, which statement is true?
    options:
      - '$\{5, 7\} \in S$'
      - '$\{5, 7\} \subseteq S$'
      - '$\{2, 5\} \subseteq S$'
      - '$\{2, 9\} \in S$'
    answer: 'A'
    solution: |-
      The three elements of $S$ are $2$, $\{5, 7\}$ and $9$. So $\{5, 7\}$ is an element. It is not a subset, because 5 and 7 are not themselves elements of $S$.
  - key: subsets-of-integer-solutions
    topic: subsets
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The number of non-empty subsets of $\{x \in \mathbb Z : x^2 < 7\}$ is
    options:
      - '$32$'
      - '$7$'
      - '$15$'
      - '$31$'
    answer: 'D'
    solution: |-
      The set is $\{-2, -1, 0, 1, 2\}$, so it has $2^5 - 1 = 31$ non-empty subsets. Leaving out the negative integers gives 7.
  - key: shaded-region
    topic: operations
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which set is shaded in the Venn diagram?

      ![Three overlapping circles, P at upper left, Q at upper right and R below, with the top middle region shaded](../figures/mathematics-shaded-venn-region.svg)
    options:
      - '$(P \cup Q) - R$'
      - '$(P \cap Q) - R$'
      - '$R - (P \cap Q)$'
      - '$P - (Q \cap R)$'
    answer: 'B'
    solution: |-
      The shaded points lie inside both $P$ and $Q$ but outside $R$, so they form $(P \cap Q) - R$. The set $(P \cup Q) - R$ would also include the points in $P$ alone and in $Q$ alone.
  - key: bus-and-metro
    topic: operations
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Of 90 students, 52 use the bus, 41 use the metro and 14 use neither. How many use exactly one of the two?
    options:
      - '$59$'
      - '$17$'
      - '$76$'
      - '$35$'
    answer: 'A'
    solution: |-
      At least one is used by $90 - 14 = 76$ students, so both are used by $52 + 41 - 76 = 17$. Exactly one is used by $76 - 17 = 59$.
  - key: multiples-with-exclusion
    topic: operations
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      How many integers from 1 to 300 are divisible by 4 or by 6, but not by 5?
    answer: '80'
    solution: |-
      The number divisible by 4 or 6 is $75 + 50 - 25 = 100$, since the overlap consists of multiples of 12. Those also divisible by 5 are multiples of 20 or 30, and number $15 + 10 - 5 = 20$. This leaves 80.
  - key: set-identities
    topic: operations
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      Which of the following are equal to $P - (Q \cup R)$ for all sets $P$, $Q$ and $R$?
    options:
      - '$(P - Q) - R$'
      - '$(P - Q) \cap (P - R)$'
      - '$(P - Q) \cup (P - R)$'
      - '$P - (Q - R)$'
    answer: 'A, B'
    solution: |-
      The given set is $P \cap Q' \cap R'$, and so are $(P - Q) \cap (P - R)$ and $(P - Q) - R$. An element in $P$ and $R$ but not in $Q$ belongs to each of the other two sets, yet not to the given set.
  - key: three-club-overlap
    topic: operations
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Each of 60 students belongs to at least one of three clubs, which have 45, 42 and 38 members. The least and greatest possible numbers of students in all three clubs are
    options:
      - '20 and 38'
      - '5 and 38'
      - '0 and 32'
      - '5 and 32'
    answer: 'D'
    solution: |-
      Let $d$ students be in exactly two clubs and $t$ in all three. Counting memberships gives $d + 2t = 125 - 60 = 65$, so $t \le 32$. Also $d + t \le 60$ gives $t \ge 5$. Both occur: $t = 5$ with 22, 18 and 15 students in exactly two clubs, and $t = 32$ with just one such student. The value 38 would leave some students in no club.
  - key: pairs-of-incomparable-subsets
    topic: subsets
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $S = \{1, 2, 3, 4, 5\}$. How many ordered pairs $(P, Q)$ of subsets of $S$ have $P \cap Q \ne \varnothing$, with neither set a subset of the other?
    options:
      - '$150$'
      - '$390$'
      - '$195$'
      - '$570$'
    answer: 'B'
    solution: |-
      Each element goes to one of four regions: $P$ only, $Q$ only, both, or neither. The first three must be non-empty.

      By inclusion and exclusion the count is $4^5 - 3 \cdot 3^5 + 3 \cdot 2^5 - 1$, which is 390. Allowing an empty intersection gives 570, and forgetting the outside region gives 150.
