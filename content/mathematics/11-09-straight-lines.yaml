name: Straight Lines
class: 11
examUnits: [Co-ordinate geometry]
streams: [JEE, MHTCET]
topics:
  - key: slope-and-equations
    name: Slopes and equations of lines
    remedy: |-
      Students read the slope of $ax + by + c = 0$ as $a/b$, and find only one line when an angle allows two. Rearrange to $y = mx + c$, and keep both signs when removing the modulus from the angle formula. Substitute the given point into your final equation, and check a vertical line separately.
  - key: distances-and-triangles
    name: Distances, reflections and triangles
    remedy: |-
      The distance between parallel lines is often found before their $x$ and $y$ coefficients have been made equal. Scale the equations first, and keep both cases of any modulus. Sketch the figure to tell the foot of a perpendicular from the image, which is twice as far away.
note: |-
  ### Slope

  The slope is $\tan\theta$, where $\theta$ is measured anticlockwise from the positive $x$-axis. A vertical line has no slope. For non-vertical lines, parallel means equal slopes and perpendicular means slopes with product $-1$.

  ### Writing a line quickly

  - Parallel to $ax + by + c = 0$: use $ax + by + k = 0$.
  - Perpendicular to it: use $bx - ay + k = 0$.
  - Through the meeting point of two lines: use $L_1 + \lambda L_2 = 0$.
  - Given intercepts: remember that they carry **signs**.

  ### Distance and reflection

  The foot of the perpendicular is the midpoint of a point and its image. For a reflected ray or shortest path that touches a line, with both endpoints on the same side, reflect one endpoint in the line and join it to the other.

  ### Centres of a triangle

  Medians meet at the **centroid**, altitudes at the **orthocentre** and perpendicular bisectors at the **circumcentre**. The centroid divides the segment from orthocentre to circumcentre in the ratio $2 : 1$.
formulas:
  - key: point-slope-form
    name: Point-slope form
    expression: '$$y - y_1 = m(x - x_1)$$'
    note: 'The non-vertical line of slope $m$ through $(x_1, y_1)$.'
  - key: intercept-form
    name: Intercept form
    expression: '$$\frac xa + \frac yb = 1$$'
    note: '$a$ and $b$ are the signed, non-zero intercepts on the axes.'
  - key: angle-between-lines
    name: Angle between lines
    expression: '$$\tan\theta = \left|\frac{m_2 - m_1}{1 + m_1m_2}\right|$$'
    note: '$\theta$ is the acute angle. The lines are perpendicular when $m_1m_2 = -1$.'
  - key: distance-from-a-line
    name: Distance from a line
    expression: '$$d = \frac{|ax_1 + by_1 + c|}{\sqrt{a^2 + b^2}}$$'
    note: 'From the point $(x_1, y_1)$ to the line $ax + by + c = 0$.'
  - key: distance-between-parallel-lines
    name: Distance between parallel lines
    expression: '$$d = \frac{|c_1 - c_2|}{\sqrt{a^2 + b^2}}$$'
    note: 'Both equations must have the same coefficients $a$ and $b$.'
  - key: image-in-a-line
    name: Image in a line
    expression: '$$(x_1 - 2at,\ y_1 - 2bt)$$'
    note: 'Here $t = (ax_1 + by_1 + c)/(a^2 + b^2)$. Without the factors of 2, this is the foot of the perpendicular.'
questions:
  - key: slope-from-general-form
    topic: slope-and-equations
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The slope of the line $5x + 2y - 7 = 0$ is
    options:
      - '$5/2$'
      - '$-2/5$'
      - '$-5/2$'
      - '$2/5$'
    answer: 'C'
    solution: |-
      Rearranging gives $y = -\frac52x + \frac72$, so the slope is $-5/2$.
  - key: perpendicular-bisector
    topic: slope-and-equations
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The perpendicular bisector of the segment joining $(1, -2)$ and $(7, 2)$ is
    options:
      - '$3x + 2y = 12$'
      - '$2x - 3y = 8$'
      - '$2x + 3y = 8$'
      - '$3x - 2y = 12$'
    answer: 'A'
    solution: |-
      The midpoint is $(4, 0)$ and the segment has slope $2/3$. The bisector has slope $-3/2$, so it is $3x + 2y = 12$. The line $2x - 3y = 8$ contains the segment itself.
  - key: square-between-parallels
    topic: distances-and-triangles
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Two sides of a square lie on $3x - 4y + 7 = 0$ and $6x - 8y - 16 = 0$. Find the area of the square, in square units.
    answer: '9'
    solution: |-
      Write the second line as $3x - 4y - 8 = 0$. The lines are $|7 + 8|/5 = 3$ apart, so the area is 9.
  - key: three-concurrent-lines
    topic: slope-and-equations
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The lines $x + y = 5$, $2x - y = 1$ and $kx + 4y = 2$ pass through one point. The value of $k$ is
    options:
      - '$-2$'
      - '$7$'
      - '$-5$'
      - '$5$'
    answer: 'C'
    solution: |-
      The first two lines meet at $(2, 3)$. Then $2k + 12 = 2$ gives $k = -5$. Swapping the coordinates gives $-2$.
  - key: image-of-point
    topic: distances-and-triangles
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The image of the point $(5, 4)$ in the line $2x + y = 4$ is
    options:
      - '$(-3, 0)$'
      - '$(13, 8)$'
      - '$(1, -4)$'
      - '$(1, 2)$'
    answer: 'A'
    solution: |-
      Move along the normal direction $(2, 1)$ with $t = (10 + 4 - 4)/5 = 2$. The foot of the perpendicular is $(1, 2)$, and the image is as far again, at $(-3, 0)$.
  - key: slopes-at-given-angle
    topic: slope-and-equations
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Two lines through the origin each make $45^\circ$ with the line $y = 4x + 1$. The sum of their slopes is
    options:
      - '$34/15$'
      - '$16/15$'
      - '$-34/15$'
      - '$-16/15$'
    answer: 'D'
    solution: |-
      $\frac{m - 4}{1 + 4m} = \pm1$ gives $m = -5/3$ or $m = 3/5$. The sum is $-16/15$. As a check, the two lines are perpendicular.
  - key: vertex-from-orthocentre
    topic: distances-and-triangles
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A triangle has vertices $P(1, 1)$ and $Q(7, 3)$ and orthocentre $H(3, 3)$. Its third vertex $R$ is
    options:
      - '$(1, 5)$'
      - '$(1, 9)$'
      - '$(9, 1)$'
      - '$(1, -3)$'
    answer: 'B'
    solution: |-
      $QH$ is horizontal and perpendicular to $PR$, so $R$ lies on $x = 1$. $PH$ has slope 1, so $QR$ has slope $-1$ and equation $x + y = 10$. Thus $R = (1, 9)$. Treating $H$ as the centroid gives $(1, 5)$.
  - key: least-perimeter
    topic: distances-and-triangles
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $P = (7, 1)$. The point $Q$ moves on the $x$-axis and $R$ moves on the line $4x = 3y$. The least possible perimeter of triangle $PQR$ is
    options:
      - '$10\sqrt2$'
      - '$6 + 4\sqrt2$'
      - '$6\sqrt2$'
      - '$8\sqrt2$'
    answer: 'D'
    solution: |-
      The image of $P$ in the $x$-axis is $P_1(7, -1)$. For the line $4x - 3y = 0$, $t = 25/25 = 1$ and the image is $P_2(-1, 7)$.

      The perimeter equals $P_1Q + QR + RP_2$, which is least when these points are collinear. The segment $P_1P_2$ does cross both lines in this order, so the least perimeter is $8\sqrt2$. Using the feet of the perpendiculars from $P$ gives the larger value $6 + 4\sqrt2$.
  - key: inclination-of-line
    topic: slope-and-equations
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      The inclination of the line $\sqrt3\,x + 3y = 5$ to the positive $x$-axis is
    options:
      - '$120^\circ$'
      - '$150^\circ$'
      - '$60^\circ$'
      - '$30^\circ$'
    answer: 'B'
    solution: |-
      The slope is $-1/\sqrt3$, so the inclination is $180^\circ - 30^\circ = 150^\circ$.
  - key: triangle-with-axes
    topic: distances-and-triangles
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      The area, in square units, of the triangle formed by the line $5x - 3y = 30$ and the coordinate axes is
    options:
      - '$60$'
      - '$7.5$'
      - '$30$'
      - '$15$'
    answer: 'C'
    solution: |-
      The intercepts are 6 and $-10$, so the area is $\frac12 \times 6 \times 10 = 30$.
  - key: line-from-foot
    topic: slope-and-equations
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      The foot of the perpendicular from the origin to a line is $(-2, 5)$. The $y$-intercept of the line is
    options:
      - '$-21/2$'
      - '$21/5$'
      - '$-29/2$'
      - '$29/5$'
    answer: 'D'
    solution: |-
      The direction $(-2, 5)$ is normal to the line, so the line is $-2x + 5y = 29$. At $x = 0$, $y = 29/5$.
  - key: points-at-given-distance
    topic: distances-and-triangles
    type: single
    difficulty: 4
    mode: mhtcet
    stem: |-
      Two points on the line $y = x + 1$ are each 2 units from the line $4x - 3y + 5 = 0$. The distance between these two points is
    options:
      - '$4$'
      - '$20$'
      - '$10\sqrt2$'
      - '$20\sqrt2$'
    answer: 'D'
    solution: |-
      For $(t, t + 1)$ the distance is $|t + 2|/5 = 2$, so $t = 8$ or $t = -12$. The points differ by 20 in each coordinate, so they are $20\sqrt2$ apart.
