name: Conic Sections
class: 11
examUnits: [Co-ordinate geometry]
streams: [JEE, MHTCET]
topics:
  - key: circles
    name: Circles
    remedy: |-
      Students read the centre as $(g, f)$, or use the general formula before the coefficients of $x^2$ and $y^2$ are 1. Divide through and complete the squares first. For chords and tangents, compare the distance from the centre with the radius instead of solving simultaneous equations.
  - key: parabola-ellipse-and-hyperbola
    name: Parabola, ellipse and hyperbola
    remedy: |-
      Students assume that the axis is horizontal, and swap the relations $c^2 = a^2 - b^2$ for an ellipse and $c^2 = a^2 + b^2$ for a hyperbola. Reduce to standard form, sketch the curve with its foci, and check that the eccentricity is on the correct side of 1. When focal distances appear, try the definition of the conic before using coordinates.
note: |-
  ### Circle

  Complete the squares to find the centre and radius. A line cuts, touches or misses the circle according as its distance from the centre is less than, equal to or greater than the radius.

  ### One definition, three curves

  The distance of a point from the focus is $e$ times its distance from the directrix.
  - **Parabola**, $e = 1$: $y^2 = 4ax$ has focus $(a, 0)$, directrix $x = -a$ and general point $(at^2, 2at)$.
  - **Ellipse**, $e < 1$: the focal distances **add** to $2a$. The major axis goes with the larger denominator.
  - **Hyperbola**, $e > 1$: the focal distances **differ** by $2a$. The transverse axis goes with the positive term, whichever denominator is larger.

  ### Working method

  Shift the origin to the vertex or centre, and shift back at the end. In an ellipse or hyperbola the foci are $ae$ from the centre and the directrices are $a/e$ from it. For a locus, use a parametric point and eliminate the parameter.
formulas:
  - key: radius-of-a-circle
    name: Radius of a circle
    expression: '$$r = \sqrt{g^2 + f^2 - c}$$'
    note: 'For $x^2 + y^2 + 2gx + 2fy + c = 0$, whose centre is $(-g, -f)$.'
  - key: standard-parabola
    name: Standard parabola
    expression: '$$y^2 = 4ax$$'
    note: 'For $a > 0$ the focus is $(a, 0)$, the latus rectum is $4a$ and the focal distance of a point is $x + a$.'
  - key: focal-chord-of-a-parabola
    name: Focal chord of a parabola
    expression: '$$t_1t_2 = -1$$'
    note: 'The ends are $(at^2, 2at)$ with $t = t_1, t_2$. The chord has length $a(t_1 - t_2)^2$.'
  - key: standard-ellipse
    name: Standard ellipse
    expression: '$$\frac{x^2}{a^2} + \frac{y^2}{b^2} = 1$$'
    note: 'For $a > b$, $b^2 = a^2(1 - e^2)$. The foci are $(\pm ae, 0)$ and the focal distances are $a \mp ex$.'
  - key: standard-hyperbola
    name: Standard hyperbola
    expression: '$$\frac{x^2}{a^2} - \frac{y^2}{b^2} = 1$$'
    note: 'Here $b^2 = a^2(e^2 - 1)$. The foci are $(\pm ae, 0)$ and the directrices are $x = \pm a/e$.'
  - key: latus-rectum
    name: Latus rectum
    expression: '$$l = \frac{2b^2}{a}$$'
    note: '$a$ is the semi-major axis of an ellipse or the semi-transverse axis of a hyperbola.'
  - key: line-touching-a-parabola
    name: Line touching a parabola
    expression: '$$y = mx + \frac am$$'
    note: 'Touches $y^2 = 4ax$ for every slope $m \ne 0$.'
  - key: line-touching-a-central-conic
    name: Line touching a central conic
    expression: '$$c^2 = a^2m^2 \pm b^2$$'
    note: 'For $y = mx + c$ with $c \ne 0$: plus for the standard ellipse and minus for the standard hyperbola.'
questions:
  - key: radius-from-scaled-equation
    topic: circles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The radius of the circle $2x^2 + 2y^2 - 12x + 8y - 6 = 0$ is
    options:
      - '$4$'
      - '$\sqrt{58}$'
      - '$\sqrt{10}$'
      - '$\sqrt{19}$'
    answer: 'A'
    solution: |-
      Dividing by 2 and completing the squares gives $(x - 3)^2 + (y + 2)^2 = 16$, so the radius is 4. Failing to divide gives $\sqrt{58}$.
  - key: chord-of-circle
    topic: circles
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Find the length of the chord that the circle $x^2 + y^2 - 2x - 4y - 20 = 0$ cuts from the line $3x + 4y + 4 = 0$.
    answer: '8'
    solution: |-
      The centre is $(1, 2)$ and the radius is 5. The line is $15/5 = 3$ from the centre, so the chord has length $2\sqrt{25 - 9} = 8$.
  - key: intersecting-circles
    topic: circles
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The circles $x^2 + y^2 = r^2$, with $r > 0$, and $x^2 + y^2 - 10x - 24y + 153 = 0$ meet at two distinct points if and only if
    options:
      - '$0 < r < 17$'
      - '$9 < r < 17$'
      - '$4 < r < 13$'
      - '$9 < r < 13$'
    answer: 'B'
    solution: |-
      The second circle has centre $(5, 12)$ and radius 4, so the centres are 13 apart. Two intersections need $|r - 4| < 13 < r + 4$, that is, $9 < r < 17$.
  - key: downward-parabola-focus
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The focus of the parabola $x^2 = -20y$ is
    options:
      - '$(0, -10)$'
      - '$(0, 5)$'
      - '$(0, -5)$'
      - '$(-5, 0)$'
    answer: 'C'
    solution: |-
      Comparing with $x^2 = -4ay$ gives $a = 5$. The parabola opens downwards, so the focus is $(0, -5)$.
  - key: major-axis-length
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The length of the major axis of $\dfrac{x^2}{16} + \dfrac{y^2}{81} = 1$ is
    options:
      - '$9$'
      - '$8$'
      - '$4$'
      - '$18$'
    answer: 'D'
    solution: |-
      The larger denominator is $81 = 9^2$, so the major axis lies along the $y$-axis and has length 18.
  - key: conic-from-distance-ratio
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A point moves in a plane so that its distance from a fixed point is $7/5$ of its distance from a fixed line not through that point. Its locus is
    options:
      - 'a parabola'
      - 'a hyperbola'
      - 'a pair of lines'
      - 'an ellipse'
    answer: 'B'
    solution: |-
      The ratio is the eccentricity. It exceeds 1 and the focus is not on the directrix, so the locus is a hyperbola.
  - key: hyperbola-vertices
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The vertices of $\dfrac{y^2}{4} - \dfrac{x^2}{49} = 1$ are
    options:
      - '$(0, \pm2)$'
      - '$(\pm2, 0)$'
      - '$(\pm7, 0)$'
      - '$(0, \pm7)$'
    answer: 'A'
    solution: |-
      The positive term is in $y$, so the transverse axis is vertical. Putting $x = 0$ gives $y = \pm2$. The larger denominator does not decide the axis of a hyperbola.
  - key: other-focal-distance
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A point on the ellipse $\dfrac{x^2}{64} + \dfrac{y^2}{28} = 1$ is 5 units from one focus. Its distance from the other focus is
    options:
      - '$7$'
      - '$21$'
      - '$11$'
      - '$3$'
    answer: 'C'
    solution: |-
      The focal distances add to $2a = 16$, so the other is 11.
  - key: ellipse-eccentricity
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The eccentricity of the ellipse $5x^2 + 9y^2 = 180$ is
    options:
      - '$\sqrt5/3$'
      - '$4/9$'
      - '$\sqrt{14}/3$'
      - '$2/3$'
    answer: 'D'
    solution: |-
      In standard form $a^2 = 36$ and $b^2 = 20$. So $e^2 = 1 - 20/36 = 4/9$ and $e = 2/3$.
  - key: parabola-focal-distance
    topic: parabola-ellipse-and-hyperbola
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A point on the parabola $y^2 = 12x$ has $y$-coordinate 12. Find its distance from the focus.
    answer: '15'
    solution: |-
      The point has $x = 144/12 = 12$. Its distance from the focus equals its distance from the directrix $x = -3$, which is 15.
  - key: hyperbola-latus-rectum
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A hyperbola has vertices $(\pm4, 0)$ and foci $(\pm6, 0)$. The length of its latus rectum is
    options:
      - '$10$'
      - '$26$'
      - '$5$'
      - '$18$'
    answer: 'A'
    solution: |-
      $b^2 = c^2 - a^2 = 20$, so the latus rectum is $2b^2/a = 10$. Adding the squares instead gives 26.
  - key: arch-height
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The symmetric parabolic arch shown is $18\,\mathrm{m}$ wide at the ground and $9\,\mathrm{m}$ high at its centre. Its height $h$ at $6\,\mathrm{m}$ from the centre line is

      ![A parabolic arch 18 m wide and 9 m high, with a height h marked 6 m from the centre line](../figures/mathematics-parabolic-arch.svg)
    options:
      - '$4\,\mathrm{m}$'
      - '$3\sqrt5\,\mathrm{m}$'
      - '$5\,\mathrm{m}$'
      - '$3\,\mathrm{m}$'
    answer: 'C'
    solution: |-
      The drop below the vertex is proportional to the square of the distance from the axis: $9(6/9)^2 = 4\,\mathrm{m}$. The height is $9 - 4 = 5\,\mathrm{m}$. A semicircular arch would give $3\sqrt5\,\mathrm{m}$.
  - key: parameter-for-hyperbola
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The equation $\dfrac{x^2}{11 - k} + \dfrac{y^2}{3 - k} = 1$ represents a hyperbola exactly when
    options:
      - '$k > 11$'
      - '$3 < k < 11$'
      - '$k < 3$'
      - '$-11 < k < -3$'
    answer: 'B'
    solution: |-
      The denominators must have opposite signs, which happens for $3 < k < 11$. For $k < 3$ the curve is an ellipse, and for $k > 11$ it has no real points.
  - key: shifted-parabola-directrix
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The directrix of the parabola $y^2 - 6y + 8x - 7 = 0$ is
    options:
      - '$x = 4$'
      - '$y = 5$'
      - '$x = 2$'
      - '$x = 0$'
    answer: 'A'
    solution: |-
      Completing the square gives $(y - 3)^2 = -8(x - 2)$. The vertex is $(2, 3)$, $a = 2$ and the curve opens to the left. So the directrix is $x = 4$; the line $x = 0$ passes through the focus.
  - key: confocal-hyperbola
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A hyperbola of eccentricity $3/2$ has the same foci as the ellipse $\dfrac{x^2}{49} + \dfrac{y^2}{13} = 1$. The length of its conjugate axis is
    options:
      - '$2\sqrt5$'
      - '$4\sqrt5$'
      - '$4\sqrt{13}$'
      - '$8$'
    answer: 'B'
    solution: |-
      The foci have $c^2 = 49 - 13 = 36$. For the hyperbola $a = c/e = 4$ and $b^2 = 36 - 16 = 20$, so $2b = 4\sqrt5$.
  - key: focal-chord-from-one-end
    topic: parabola-ellipse-and-hyperbola
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      One end of a focal chord of $y^2 = 16x$ is $(1, 4)$. Find the length of the chord.
    answer: '25'
    solution: |-
      With $a = 4$, the given end has $t = 1/2$. The other has $t = -2$ and is $(16, -16)$. The focal distances $x + 4$ are 5 and 20, so the length is 25.
  - key: shifted-ellipse-properties
    topic: parabola-ellipse-and-hyperbola
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      Which statements about the conic $4x^2 + 3y^2 - 8x + 12y - 32 = 0$ are correct?
    options:
      - 'Its latus rectum has length 6.'
      - 'Its eccentricity is $1/2$.'
      - 'One of its foci is $(1, 0)$.'
      - 'Its major axis is parallel to the $x$-axis.'
    answer: 'A, B, C'
    solution: |-
      The standard form is $\frac{(x - 1)^2}{12} + \frac{(y + 2)^2}{16} = 1$, so the major axis is vertical, with $a = 4$ and $c = 2$. Hence $e = 1/2$, the foci are $(1, 0)$ and $(1, -4)$, and the latus rectum is $2 \times 12/4 = 6$.
  - key: midpoint-locus
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A point $P$ moves on the parabola $y^2 = 24x$, whose focus is $S$. The locus of the midpoint of $SP$ is
    options:
      - '$y^2 = 12(x + 3)$'
      - '$y^2 = 6(x - 6)$'
      - '$y^2 = 24(x - 3)$'
      - '$y^2 = 12(x - 3)$'
    answer: 'D'
    solution: |-
      The focus is $(6, 0)$. If the midpoint is $(x, y)$, then $P = (2x - 6, 2y)$. So $4y^2 = 24(2x - 6)$, or $y^2 = 12(x - 3)$.
  - key: focal-triangle-area
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The segment joining the foci of $\dfrac{x^2}{36} + \dfrac{y^2}{15} = 1$ subtends $60^\circ$ at a point $P$ on the ellipse. The area of the triangle formed by $P$ and the foci is
    options:
      - '$10\sqrt3$'
      - '$15\sqrt3$'
      - '$5\sqrt3$'
      - '$7\sqrt3$'
    answer: 'C'
    solution: |-
      The focal distances satisfy $p + q = 12$, and $(2c)^2 = 84$. The cosine rule gives $84 = (p + q)^2 - 3pq$, so $pq = 20$. The area is $\frac12pq\sin60^\circ = 5\sqrt3$.
  - key: chord-with-given-midpoint
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The chord of the hyperbola $3x^2 - 2y^2 = 6$ whose midpoint is $(4, 3)$ lies on the line
    options:
      - '$x - 2y = -2$'
      - '$9x - 8y = 12$'
      - '$2x + y = 11$'
      - '$2x - y = 5$'
    answer: 'D'
    solution: |-
      Subtract the equations for the two ends and divide by $x_1 - x_2$ to get $3(x_1 + x_2) = 2m(y_1 + y_2)$. With sums 8 and 6, the slope is $m = 2$. The line through $(4, 3)$ is $2x - y = 5$.
  - key: segment-across-conjugate-axis
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The segment joining one end of a latus rectum of a hyperbola to the vertex of the other branch divides the conjugate axis in the ratio $3 : 1$. The eccentricity of the hyperbola is
    options:
      - '$5/4$'
      - '$25/7$'
      - '$5/3$'
      - '$\sqrt5/2$'
    answer: 'C'
    solution: |-
      The segment from $(-a, 0)$ to $(c, b^2/a)$ crosses the $y$-axis at height $b^2/(c + a) = c - a$. The conjugate axis runs from $-b$ to $b$, so the ratio $3 : 1$ puts this point at height $b/2$.

      Squaring gives $4(c - a)^2 = c^2 - a^2$, so $4(c - a) = c + a$ and $e = 5/3$. Dividing only the upper half of the axis in this ratio gives $25/7$.
  - key: ellipse-nearest-to-line
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The shortest distance between the ellipse $\dfrac{x^2}{8} + \dfrac{y^2}{4} = 1$ and the line $2x + y = 16$ is
    options:
      - '$2\sqrt5$'
      - '$22/\sqrt5$'
      - '$16/\sqrt5$'
      - '$6/\sqrt5$'
    answer: 'A'
    solution: |-
      At the point $(2\sqrt2\cos\theta, 2\sin\theta)$, the greatest value of $2x + y$ is $\sqrt{32 + 4} = 6$. The least distance is $(16 - 6)/\sqrt5 = 2\sqrt5$. The value $22/\sqrt5$ belongs to the farthest point.
  - key: chord-at-right-angle-to-vertex
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A line of slope 1 meets the parabola $y^2 = 6x$ at points $P$ and $Q$, neither of which is the vertex $O$. If $\angle POQ = 90^\circ$, the length $PQ$ is
    options:
      - '$12$'
      - '$6\sqrt{10}$'
      - '$6\sqrt5$'
      - '$12\sqrt{10}$'
    answer: 'B'
    solution: |-
      Put $x = y + k$, so that $y^2 - 6y - 6k = 0$. Then $y_1y_2 = -6k$ and $x_1x_2 = k^2$. The right angle needs $k^2 - 6k = 0$, so $k = 6$. Now $|y_1 - y_2| = \sqrt{180} = 6\sqrt5$, and $PQ$ is $\sqrt2$ times this, or $6\sqrt{10}$.
  - key: greatest-sum-of-distances
    topic: parabola-ellipse-and-hyperbola
    type: numeric
    difficulty: 5
    mode: standard
    stem: |-
      A point $P$ moves on the ellipse $\dfrac{x^2}{49} + \dfrac{y^2}{40} = 1$. Let $S = (3, 0)$ and $M = (1, 3)$. Find the product of the greatest and least values of $PS + PM$.
    answer: '171'
    solution: |-
      Here $c = 3$, so $S$ is a focus and the other is $S'(-3, 0)$. Then $PS + PM = 14 + (PM - PS')$.

      By the triangle inequality $|PM - PS'| \le MS' = 5$. Both $M$ and $S'$ are inside the ellipse, so the line through them meets it beyond each, and both extremes occur.

      The values are 19 and 9, with product 171.
  - key: shared-foci-eccentricities
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An ellipse and a hyperbola have the same foci $S$ and $S'$, and meet at a point $P$ with $\angle SPS' = 120^\circ$. The eccentricity of the hyperbola is twice that of the ellipse. The eccentricity of the ellipse is
    options:
      - '$\sqrt{10}/4$'
      - '$\sqrt{15}/4$'
      - '$\sqrt7/4$'
      - '$\sqrt{13}/4$'
    answer: 'D'
    solution: |-
      Let the semi-major axis be $a$. With the same $c$ and twice the eccentricity, the hyperbola has semi-transverse axis $a/2$.

      The focal distances have sum $2a$ and difference $a$, so they are $3a/2$ and $a/2$.

      The cosine rule gives $4c^2 = (9 + 1 + 3)a^2/4$, so $e = \sqrt{13}/4$. Taking $\cos120^\circ$ as positive gives $\sqrt7/4$.
  - key: perpendicular-focal-chords
    topic: parabola-ellipse-and-hyperbola
    type: numeric
    difficulty: 5
    mode: standard
    stem: |-
      Two perpendicular chords of the parabola $y^2 = 12x$ pass through its focus. Their four ends form a quadrilateral of area 384 square units. Find the length of the longer chord.
    answer: '48'
    solution: |-
      A focal chord at angle $\theta$ to the axis has parts $2a/(1 \mp \cos\theta)$, so its length is $12/\sin^2\theta$. The perpendicular one has length $12/\cos^2\theta$.

      They are the diagonals, so the area is half their product: $288/\sin^2 2\theta = 384$. Thus $\sin^2\theta$ is $1/4$ or $3/4$, and the chords are 48 and 16.
  - key: parabola-to-circle-distance
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A point $P$ lies on the parabola $y^2 = 4x$ and a point $Q$ on the circle $x^2 + y^2 - 24y + 139 = 0$. The least possible length of $PQ$ is
    options:
      - '$3\sqrt5$'
      - '$4\sqrt5$'
      - '$5\sqrt5$'
      - '$12 - \sqrt5$'
    answer: 'A'
    solution: |-
      The circle has centre $(0, 12)$ and radius $\sqrt5$. The squared distance from the centre to $(t^2, 2t)$ is $t^4 + (2t - 12)^2$.

      Its derivative, $4(t^3 + 2t - 12)$, is increasing and vanishes only at $t = 2$. The nearest point is $(4, 4)$, at distance $4\sqrt5$.

      Subtracting the radius leaves $3\sqrt5$.
  - key: incircle-of-focal-triangle
    topic: parabola-ellipse-and-hyperbola
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A point $P$ in the first quadrant lies on the hyperbola $\dfrac{x^2}{9} - \dfrac{y^2}{16} = 1$, whose foci are $S$ and $S'$. The inradius of triangle $PSS'$ is 2. The area of this triangle is
    options:
      - '$40/3$'
      - '$64/3$'
      - '$32$'
      - '$80/3$'
    answer: 'D'
    solution: |-
      Here $c = 5$ and $e = 5/3$. For $P(x, y)$ the focal distances are $ex \pm 3$, so the semi-perimeter is $5(x + 3)/3$.

      The area is $5y$ and also twice the semi-perimeter, so $y = 2(x + 3)/3$.

      Substituting in $9y^2 = 16(x^2 - 9)$ gives $x + 3 = 4(x - 3)$. So $x = 5$, $y = 16/3$ and the area is $80/3$.
