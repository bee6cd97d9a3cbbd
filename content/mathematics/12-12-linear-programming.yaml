name: Linear Programming
class: 12
examUnits: []
streams: [MHTCET]
topics:
  - key: feasible-region
    name: Constraints and feasible regions
    remedy: |-
      Students shade the wrong side of a line, or treat every crossing of two boundary lines as a corner. Test a point off the line to choose the side. Keep a crossing only if it satisfies every constraint, including non-negativity.
  - key: optimum
    name: Optimal solutions
    remedy: |-
      The optimum is often assumed to be where the two slanting lines cross. Evaluate the objective at every corner, including those on the axes. If the region is unbounded, also check whether the objective can keep improving along it.
note: |-
  ### Setting up

  Name the decision variables, write the **objective function**, and turn each restriction into a linear inequality. "At most" means $\le$ and "at least" means $\ge$. Quantities usually cannot be negative.

  ### Corner-point method

  1. Draw each boundary line and test a point to choose its side.
  2. Shade the **feasible region**, where all the constraints hold.
  3. Find its corners by solving pairs of boundary equations.
  4. Evaluate the objective at every corner.

  ### Special cases

  - A non-empty **bounded** region always gives both a maximum and a minimum.
  - In an **unbounded** region, the best corner is optimal only if no feasible point does better.
  - If two corners share the optimal value, so does every point between them.
  - If the constraints have no common point, the problem is **infeasible**.
  - A **redundant** constraint can be removed without changing the region.
formulas:
  - key: objective-function
    name: Objective function
    expression: '$$Z=ax+by$$'
    note: '$x$ and $y$ are the decision variables; $a$ and $b$ are the profit or cost per unit.'
  - key: non-negativity
    name: Non-negativity
    expression: '$$x\ge0,\quad y\ge0$$'
    note: 'Restricts the feasible region to the first quadrant, axes included.'
  - key: boundary-line-by-intercepts
    name: Boundary line by intercepts
    expression: '$$\frac xp+\frac yq=1$$'
    note: 'The line through $(p,0)$ and $(0,q)$, with $p$ and $q$ non-zero.'
  - key: slope-of-an-objective-line
    name: Slope of an objective line
    expression: '$$m=-\frac ab$$'
    note: 'All lines $ax+by=k$ with $b\ne0$ have this slope; slide one across the region.'
  - key: tie-between-corners
    name: Tie between corners
    expression: '$$ax_1+by_1=ax_2+by_2$$'
    note: 'If both corners are optimal for $Z=ax+by$, so is the whole segment joining them.'
  - key: test-in-an-unbounded-region
    name: Test in an unbounded region
    expression: '$$ax+by>M$$'
    note: 'The largest corner value $M$ is the maximum exactly when this half-plane has no feasible point.'
questions:
  - key: feasible-point
    topic: feasible-region
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which point satisfies both $2x+y\le8$ and $x+3y\ge6$?
    options:
      - '$(1,1)$'
      - '$(3,3)$'
      - '$(2,3)$'
      - '$(4,1)$'
    answer: 'C'
    solution: |-
      At $(2,3)$ the left sides are 7 and 11, so both hold. The points $(4,1)$ and $(3,3)$ break the first constraint, and $(1,1)$ breaks the second.
  - key: maximum-from-figure
    topic: optimum
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Find the maximum of $Z=3x+7y$ over the shaded region.

      ![A shaded quadrilateral with corners (0, 0), (5, 0), (4, 3) and (0, 5)](../figures/mathematics-feasible-region.svg)
    options:
      - '$35$'
      - '$50$'
      - '$37$'
      - '$33$'
    answer: 'A'
    solution: |-
      The values at $(0,0)$, $(5,0)$, $(4,3)$ and $(0,5)$ are 0, 15, 33 and 35. The maximum is 35; it need not occur where the slanting edges meet.
  - key: tied-corners
    topic: optimum
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      $Z=px+qy$, with $p,q>0$, takes its maximum at both of the corners $(2,6)$ and $(5,2)$. Then
    options:
      - '$3p=4q$'
      - '$7p=8q$'
      - '$p=q$'
      - '$4p=3q$'
    answer: 'A'
    solution: |-
      The two values are equal, so $2p+6q=5p+2q$. This gives $3p=4q$.
  - key: classify-region
    topic: feasible-region
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The region given by $x+y\le3$, $2x+3y\ge12$, $x\ge0$ and $y\ge0$ is
    options:
      - 'a triangle'
      - 'empty'
      - 'unbounded'
      - 'a quadrilateral'
    answer: 'B'
    solution: |-
      For non-negative $x$ and $y$, $2x+3y\le3(x+y)\le9$. So $2x+3y\ge12$ cannot hold, and no point is feasible.
  - key: cheapest-feed
    topic: optimum
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Feed P costs 5 rupees a scoop and supplies 2 units of protein and 1 of fibre. Feed Q costs 4 rupees a scoop and supplies 1 unit of protein and 2 of fibre. Find the least cost, in rupees, of at least 10 units of protein and at least 8 of fibre.
    answer: '28'
    solution: |-
      Minimise $5x+4y$ subject to $2x+y\ge10$, $x+2y\ge8$ and $x,y\ge0$.

      The corners $(0,10)$, $(4,2)$ and $(8,0)$ cost 40, 28 and 40. The cost only rises in the unbounded directions, so the minimum is 28.
  - key: count-corners
    topic: feasible-region
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      How many corner points has the region given by $2\le x+y\le7$, $0\le x\le5$, $0\le y\le4$ and $x+2y\le14$?
    options:
      - '$7$'
      - '$4$'
      - '$6$'
      - '$5$'
    answer: 'C'
    solution: |-
      The corners are $(2,0)$, $(5,0)$, $(5,2)$, $(3,4)$, $(0,4)$ and $(0,2)$. The largest value of $x+2y$ among them is 11, so the last constraint adds no corner.
  - key: coefficient-range
    topic: optimum
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      $Z=kx+6y$ is maximised subject to $x+3y\le15$, $2x+y\le10$ and $x,y\ge0$. The maximum occurs at $(3,4)$ and nowhere else exactly when
    options:
      - '$3<k<18$'
      - '$2\le k\le12$'
      - '$\frac13<k<2$'
      - '$2<k<12$'
    answer: 'D'
    solution: |-
      The value $3k+24$ at $(3,4)$ must exceed the values 0, $5k$ and 30 at the other corners. So $2<k<12$.

      At $k=2$ or $k=12$ a whole edge is optimal, so the end values are excluded.
  - key: changing-resource-limit
    topic: optimum
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $M(c)$ be the maximum of $5x+4y$ subject to $x+y\le c$, $2x+y\le14$, $x+3y\le17$ and $x,y\ge0$. Then $M(6)+M(8)+M(10)$ equals
    options:
      - '$114$'
      - '$120$'
      - '$112$'
      - '$109$'
    answer: 'D'
    solution: |-
      For $c=6$, $5x+4y\le5(x+y)\le30$, reached at $(6,0)$.

      For $c=8$, the objective is $3(x+y)+(2x+y)\le38$, reached at $(6,2)$.

      For $c=10$, the first constraint is redundant, and the best corner $(5,4)$ gives 41. The total is 109.

      Using the infeasible crossing $(4,6)$ for $c=10$ gives 112.
