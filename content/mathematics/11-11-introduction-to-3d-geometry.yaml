name: Introduction to 3D Geometry
class: 11
examUnits: [Three dimensional geometry]
streams: [JEE, MHTCET]
topics:
  - key: coordinates-and-distance
    name: Coordinates and distance
    remedy: |-
      Students confuse the distance from an axis with the distance from a coordinate plane. Write down the foot of the perpendicular first: on an axis two coordinates are zero, and on a plane only one is. Work with squared distances, and put negative coordinates in brackets.
  - key: section-formula
    name: Section formula and centroid
    remedy: |-
      The weights in the section formula are often attached to the wrong ends. For $AP : PB = m : n$, multiply $B$ by $m$ and $A$ by $n$, and check that the point is nearer the expected end. For an unknown ratio use $k : 1$; a negative $k$ means external division.
note: |-
  ### Coordinates in space

  Three mutually perpendicular planes divide space into eight **octants**. Each coordinate of a point is its signed distance from one of these planes.
  - On the $xy$-plane, $z = 0$. On the $x$-axis, both $y$ and $z$ are zero.
  - Reflection in a coordinate plane changes the sign of the one coordinate missing from its name.
  - The distance from an axis uses the **other two** coordinates.

  ### Distance and locus

  The distance formula is Pythagoras' theorem used twice. Compare squared lengths to test for an isosceles or right-angled triangle. Points equidistant from two fixed points form a plane; points at a fixed distance from one point form a sphere.

  ### Dividing a segment

  Apply the section formula to each coordinate separately. The diagonals of a parallelogram share a midpoint. The centroid divides each median in the ratio $2 : 1$ from the vertex. An internal angle bisector divides the opposite side in the ratio of the adjacent sides.
formulas:
  - key: distance-between-points
    name: Distance between points
    expression: '$$d = \sqrt{\Delta x^2 + \Delta y^2 + \Delta z^2}$$'
    note: '$\Delta x$, $\Delta y$ and $\Delta z$ are the differences of the corresponding coordinates.'
  - key: distance-from-an-axis
    name: Distance from an axis
    expression: '$$d_x = \sqrt{y^2 + z^2}$$'
    note: 'From $(x, y, z)$ to the $x$-axis; the other axes are similar.'
  - key: distance-from-a-coordinate-plane
    name: Distance from a coordinate plane
    expression: '$$d_{xy} = |z|$$'
    note: 'From $(x, y, z)$ to the $xy$-plane. The image in that plane is $(x, y, -z)$.'
  - key: internal-division
    name: Internal division
    expression: '$$x = \frac{mx_2 + nx_1}{m + n}$$'
    note: 'Divides the segment from point 1 to point 2 in the ratio $m : n$; likewise for $y$ and $z$.'
  - key: external-division
    name: External division
    expression: '$$x = \frac{mx_2 - nx_1}{m - n}$$'
    note: 'For $m \ne n$; likewise for $y$ and $z$.'
  - key: centroid-of-a-triangle
    name: Centroid of a triangle
    expression: '$$x = \frac{x_1 + x_2 + x_3}{3}$$'
    note: 'Each coordinate is the average of those of the three vertices.'
questions:
  - key: reflection-in-plane
    topic: coordinates-and-distance
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The image of $(4, -7, 2)$ in the $yz$-plane is
    options:
      - '$(0, -7, 2)$'
      - '$(4, 7, -2)$'
      - '$(-4, 7, -2)$'
      - '$(-4, -7, 2)$'
    answer: 'D'
    solution: |-
      The $yz$-plane is $x = 0$, so only the sign of $x$ changes. The point $(0, -7, 2)$ is the foot of the perpendicular.
  - key: distance-from-axis
    topic: coordinates-and-distance
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The distance of the point $(8, -9, 15)$ from the $y$-axis is
    options:
      - '$\sqrt{370}$'
      - '$\sqrt{145}$'
      - '$17$'
      - '$9$'
    answer: 'C'
    solution: |-
      The foot of the perpendicular is $(0, -9, 0)$, so the distance is $\sqrt{64 + 225} = 17$. The value 9 is the distance from the $zx$-plane.
  - key: point-dividing-segment
    topic: section-formula
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The point $R$ lies on the segment from $P(2, -1, 4)$ to $Q(12, 9, -1)$, with $PR : RQ = 2 : 3$. Then $R$ is
    options:
      - '$(8, 5, 1)$'
      - '$(6, 3, 2)$'
      - '$(-2, -5, 6)$'
      - '$(4, 4, -2)$'
    answer: 'B'
    solution: |-
      Add $2/5$ of the displacement $(10, 10, -5)$ to $P$ to get $(6, 3, 2)$. Swapping the weights gives $(8, 5, 1)$.
  - key: midpoint-from-centroid
    topic: section-formula
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Triangle $PQR$ has vertex $P(5, -2, 7)$ and centroid $G(3, 2, 1)$. The midpoint of $QR$ is
    options:
      - '$(2, 4, -2)$'
      - '$(1, 6, -5)$'
      - '$(4, 0, 4)$'
      - '$(4, 8, -4)$'
    answer: 'A'
    solution: |-
      The displacement from $P$ to $G$ is $(-2, 4, -6)$. The midpoint is half as far again beyond $G$, at $(2, 4, -2)$. Treating $G$ as the middle of the median gives $(1, 6, -5)$.
  - key: equidistant-point-on-axis
    topic: coordinates-and-distance
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      The point $(0, 0, k)$ is equidistant from $(1, 2, 3)$ and $(4, -1, 5)$. Find $k$.
    answer: '7'
    solution: |-
      Equating the squared distances gives $5 + (k - 3)^2 = 17 + (k - 5)^2$. So $4k = 28$ and $k = 7$.
  - key: segment-crosses-plane
    topic: section-formula
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The segment joining $(1, 6, -2)$ and $(9, -2, 10)$ crosses the $zx$-plane at
    options:
      - '$(13, 0, 16)$'
      - '$(5, 0, 4)$'
      - '$(7, 0, 7)$'
      - '$(3, 0, 1)$'
    answer: 'C'
    solution: |-
      The coordinate $y$ falls from 6 to $-2$, so it is zero three quarters of the way along. There $x = 1 + 6 = 7$ and $z = -2 + 9 = 7$. Reversing the ratio gives $x = 3$ and $z = 1$.
  - key: angle-bisector-length
    topic: section-formula
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A triangle has vertices $P(1, 0, 2)$, $Q(3, 1, 4)$ and $R(3, 4, -2)$. The internal bisector of the angle at $P$ meets $QR$ at $T$. The length $PT$ is
    options:
      - '$\sqrt{17}$'
      - '$2\sqrt2$'
      - '$3\sqrt5/2$'
      - '$2\sqrt3$'
    answer: 'B'
    solution: |-
      $PQ = 3$ and $PR = 6$, so $QT : TR = 1 : 2$ and $T = (3, 2, 2)$. Then $PT = \sqrt{4 + 4} = 2\sqrt2$. Reversing the ratio gives $\sqrt{17}$.
  - key: height-of-locus
    topic: coordinates-and-distance
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $M = (1, -1, 2)$ and $N = (3, 3, 6)$. A point $P$ moves in space so that $PN = 2PM$. The greatest possible distance of $P$ from the $xy$-plane is
    options:
      - '$34/3$'
      - '$10/3$'
      - '$22/3$'
      - '$14/3$'
    answer: 'D'
    solution: |-
      Squaring the condition gives the equation of a sphere, symmetric about the line $MN$. The points dividing $MN$ internally and externally in the ratio $1 : 2$ are the ends of a diameter: $(\frac53, \frac13, \frac{10}3)$ and $(-1, -5, -2)$.

      They are 8 apart, so the radius is 4, and the centre has $z = 2/3$. The greatest value of $|z|$ is $2/3 + 4 = 14/3$. Reversing the ratio gives $34/3$.
