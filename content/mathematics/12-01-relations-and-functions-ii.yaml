name: Relations and Functions II
class: 12
examUnits: ['Sets, relations and functions']
streams: [JEE, MHTCET]
topics:
  - key: relations
    name: Types of relations
    remedy: |-
      Students call a relation transitive after trying a few convenient numbers. A property needs a general argument, while one counterexample destroys it, so test zero, negative numbers and chains that return to their start. To count equivalence relations, count partitions instead of ordered pairs.
  - key: functions
    name: Bijections and composition
    remedy: |-
      The usual slip is to judge one-one and onto from the formula alone. Write down the domain and codomain first, then find the range and compare it with the codomain. In $f\circ g$, apply $g$ first.
note: |-
  ### Relations

  - **Reflexive:** every element is related to itself.
  - **Symmetric:** whenever $(a,b)$ is present, so is $(b,a)$.
  - **Transitive:** whenever $(a,b)$ and $(b,c)$ are present, so is $(a,c)$. If no such chain exists, the relation is transitive.

  An **equivalence relation** has all three properties. It splits the set into disjoint classes, so counting equivalence relations means counting partitions.

  ### Functions

  - **One-one:** equal outputs force equal inputs. A strictly monotonic function is one-one.
  - **Onto:** the range equals the codomain. Changing the codomain can change the answer.
  - Only a **bijection** has an inverse. To find it, solve $y=f(x)$ for $x$.
  - From a finite set to itself, one-one and onto imply each other. This fails for infinite sets.

  ### Composition

  In $f\circ g$, the function $g$ acts first. Composition is associative but usually not commutative.
formulas:
  - key: number-of-relations
    name: Number of relations
    expression: '$$2^{mn}$$'
    note: 'Relations from a set of $m$ elements to a set of $n$ elements.'
  - key: reflexive-relations
    name: Reflexive relations
    expression: '$$2^{n^2-n}$$'
    note: 'The count on a set of $n$ elements; the $n$ diagonal pairs are compulsory.'
  - key: symmetric-relations
    name: Symmetric relations
    expression: '$$2^{n(n+1)/2}$$'
    note: 'The count on a set of $n$ elements; $(a,b)$ and $(b,a)$ are chosen together.'
  - key: one-one-functions
    name: One-one functions
    expression: '$$\frac{n!}{(n-m)!}$$'
    note: 'The count from $m$ elements to $n$ elements, for $m\le n$. There are none if $m>n$.'
  - key: onto-functions
    name: Onto functions
    expression: '$$\sum_{r=0}^{n}(-1)^r\binom nr(n-r)^m$$'
    note: 'The count from $m$ elements onto $n$ elements. For $n=2$ it is $2^m-2$.'
  - key: inverse-of-a-composition
    name: Inverse of a composition
    expression: '$$(g\circ f)^{-1}=f^{-1}\circ g^{-1}$$'
    note: 'Holds when $f$ and $g$ are bijections; the order reverses.'
  - key: composition
    name: Composition
    expression: '$$(f\circ g)(x)=f(g(x))$$'
    note: 'Defined where $g(x)$ lies in the domain of $f$.'
questions:
  - key: four-pair-relation
    topic: relations
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A relation on $\{1,2,3\}$ consists of the pairs $(1,1)$, $(2,2)$, $(3,3)$ and $(3,1)$. The relation is
    options:
      - 'symmetric and transitive, but not reflexive'
      - 'reflexive, but neither symmetric nor transitive'
      - 'reflexive and transitive, but not symmetric'
      - 'reflexive and symmetric, but not transitive'
    answer: 'C'
    solution: |-
      All three diagonal pairs are present, so it is reflexive. It has $(3,1)$ but not $(1,3)$, so it is not symmetric. Every chain that uses $(3,1)$ needs only $(3,1)$ itself, so it is transitive.
  - key: codomain-of-quadratic
    topic: functions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The function $f:[3,\infty)\to S$ given by $f(x)=x^2-4x+9$ is onto. The set $S$ is
    options:
      - '$[9,\infty)$'
      - '$[3,\infty)$'
      - '$[5,\infty)$'
      - '$[6,\infty)$'
    answer: 'D'
    solution: |-
      $f(x)=(x-2)^2+5$ increases without bound for $x\ge3$, starting from $f(3)=6$. An onto function has its range as its codomain, so $S=[6,\infty)$.

      The value 5 occurs at $x=2$, which is outside the domain.
  - key: commuting-linear-functions
    topic: functions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Let $f(x)=3x-2$ and $g(x)=2x+k$. If $f\circ g=g\circ f$, then $k$ equals
    options:
      - '$0$'
      - '$-3$'
      - '$-1$'
      - '$1$'
    answer: 'C'
    solution: |-
      $f(g(x))=6x+3k-2$ and $g(f(x))=6x-4+k$. Equating the constants gives $2k=-2$, so $k=-1$.
  - key: class-of-squares
    topic: relations
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      On $\{1,2,\dots,20\}$, $a$ is related to $b$ when $a^2-b^2$ is divisible by 5. How many elements are in the equivalence class of 2?
    options:
      - '$10$'
      - '$4$'
      - '$5$'
      - '$8$'
    answer: 'D'
    solution: |-
      The prime 5 must divide $(a-2)(a+2)$, so $a$ leaves remainder 2 or 3 on division by 5. The class holds 2, 3, 7, 8, 12, 13, 17 and 18: eight elements.

      Forgetting the factor $a+2$ gives only four.
  - key: onto-with-fixed-image
    topic: functions
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Find the number of onto functions $f$ from $\{1,2,3,4,5\}$ to $\{p,q,r\}$ for which $f(1)=p$.
    answer: '50'
    solution: |-
      The number of onto functions is $3^5-3\cdot2^5+3=150$. By symmetry, $f(1)$ takes each of its three values equally often, so the count is $150/3=50$.
  - key: non-negative-product
    topic: relations
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      A relation $R$ on the real numbers is defined by $xRy$ when $xy\ge0$. Which statements are true?
    options:
      - '$R$ is transitive on the non-zero real numbers'
      - '$R$ is symmetric'
      - '$R$ is transitive on the set of all real numbers'
      - '$R$ is reflexive'
    answer: 'A, B, D'
    solution: |-
      $x^2\ge0$ gives reflexivity and $xy=yx$ gives symmetry. On non-zero numbers the relation means "has the same sign as", which is transitive.

      With zero included, 1 is related to 0 and 0 to $-1$, but 1 is not related to $-1$.
  - key: count-equivalence-relations
    topic: relations
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      How many equivalence relations on $\{1,2,3,4,5\}$ contain $(1,2)$ but do not contain $(2,3)$?
    options:
      - '$15$'
      - '$10$'
      - '$5$'
      - '$37$'
    answer: 'B'
    solution: |-
      Treat 1 and 2 as one object. Four objects can be split into one, two, three or four classes in $1+7+6+1=15$ ways.

      The partitions that also put 3 in that class are partitions of three objects, of which there are 5. The count is $15-5=10$.
  - key: count-idempotent-functions
    topic: functions
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $S=\{1,2,3,4,5\}$. How many functions $f:S\to S$ satisfy $f(1)\ne1$ and $f(f(x))=f(x)$ for every $x\in S$?
    options:
      - '$92$'
      - '$196$'
      - '$104$'
      - '$41$'
    answer: 'A'
    solution: |-
      The condition says that every element of the range is fixed by $f$. As $f(1)\ne1$, the range is a set of $k$ elements chosen from $\{2,3,4,5\}$. Each of the other $5-k$ elements may map to any of these $k$.

      $$\sum_{k=1}^{4}\binom4k k^{5-k}$$

      This is $4+48+36+4=92$. Ignoring $f(1)\ne1$ gives 196.
