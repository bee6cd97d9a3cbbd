name: Three Dimensional Geometry
class: 12
examUnits: [Three dimensional geometry]
streams: [JEE, MHTCET]
topics:
  - key: lines
    name: Directions and equations of lines
    remedy: |-
      Students read direction ratios from the denominators while a numerator is still $3-y$ or $2z+1$. First make the coefficient of each variable $+1$. Direction ratios become direction cosines only after you divide by their combined length.
  - key: distances
    name: Intersections and distances
    remedy: |-
      A frequent error is to use the same parameter for two different lines. Give each line its own, solve two coordinate equations and test the third. For a foot or an image, take a general point of the line and make the joining vector perpendicular to the line.
note: |-
  ### Describing a line

  A line is fixed by one point and a direction. **Direction ratios** are the components of any vector along it; **direction cosines** are those of a unit vector. Before reading ratios from a symmetric equation, make the coefficients of $x$, $y$ and $z$ equal to 1.

  ### Two lines

  - They are **parallel** if their direction ratios are proportional.
  - They are **perpendicular** if the dot product of their directions is zero.
  - They are **skew** if they neither meet nor are parallel. The shortest segment between them is perpendicular to both.

  Use a different parameter for each line when looking for an intersection.

  ### A point and a line

  Write a general point of the line. Make the vector joining it to the given point perpendicular to the line: this finds the **foot**. The foot is the midpoint of the point and its **image**.
formulas:
  - key: direction-cosines
    name: Direction cosines
    expression: '$$l^2+m^2+n^2=1$$'
    note: '$l$, $m$ and $n$ are the cosines of the angles that a line makes with the positive axes.'
  - key: vector-equation-of-a-line
    name: Vector equation of a line
    expression: '$$\vec r=\vec a+t\vec b$$'
    note: 'The line through $\vec a$ with non-zero direction $\vec b$; $t$ is real.'
  - key: cartesian-equation-of-a-line
    name: Cartesian equation of a line
    expression: '$$\frac{x-x_1}a=\frac{y-y_1}b=\frac{z-z_1}c$$'
    note: 'The line through $(x_1,y_1,z_1)$ with direction ratios $a,b,c$.'
  - key: angle-between-lines
    name: Angle between lines
    expression: '$$\cos\theta=\frac{|\vec b_1\cdot\vec b_2|}{|\vec b_1||\vec b_2|}$$'
    note: 'Gives the acute or right angle between directions $\vec b_1$ and $\vec b_2$.'
  - key: distance-between-skew-lines
    name: Distance between skew lines
    expression: '$$d=\frac{|(\vec a_2-\vec a_1)\cdot(\vec b_1\times\vec b_2)|}{|\vec b_1\times\vec b_2|}$$'
    note: 'For non-parallel lines through $\vec a_1$, $\vec a_2$ along $\vec b_1$, $\vec b_2$. They meet if $d=0$.'
  - key: distance-from-a-point-to-a-line
    name: Distance from a point to a line
    expression: '$$d=\frac{|(\vec p-\vec a)\times\vec b|}{|\vec b|}$$'
    note: 'From $\vec p$ to $\vec r=\vec a+t\vec b$. For parallel lines, take $\vec p$ on the other line.'
questions:
  - key: read-direction-ratios
    topic: lines
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which are direction ratios of this line?

      $$\frac{x-1}2=\frac{3-y}4=\frac{2z+1}6$$
    options:
      - '$2,-4,6$'
      - '$2,4,6$'
      - '$2,4,3$'
      - '$2,-4,3$'
    answer: 'D'
    solution: |-
      The last two fractions are $(y-3)/(-4)$ and $(z+\frac12)/3$. So the ratios are $2,-4,3$.
  - key: angle-between-directions
    topic: lines
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Two lines have direction ratios $1,2,2$ and $2,-6,3$. The cosine of the acute angle between them is
    options:
      - '$\dfrac25$'
      - '$-\dfrac4{21}$'
      - '$\dfrac{20}{21}$'
      - '$\dfrac4{21}$'
    answer: 'D'
    solution: |-
      The dot product is $2-12+6=-4$, and the lengths are 3 and 7. For the acute angle, take the magnitude: $4/21$.
  - key: third-direction-cosine
    topic: lines
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A directed line has direction cosines $\frac19$, $\frac49$ and $n$, and makes an obtuse angle with the positive $z$-axis. Then $n$ equals
    options:
      - '$-\dfrac{64}{81}$'
      - '$-\dfrac89$'
      - '$-\dfrac49$'
      - '$\dfrac89$'
    answer: 'B'
    solution: |-
      $n^2=1-17/81=64/81$. The cosine of an obtuse angle is negative, so $n=-8/9$.
  - key: crossing-coordinate-plane
    topic: lines
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The line through $(2,1,6)$ and $(4,-2,3)$ meets the $xy$-plane at
    options:
      - '$(-2,7,0)$'
      - '$(6,-5,0)$'
      - '$(0,4,9)$'
      - '$(8,-8,0)$'
    answer: 'B'
    solution: |-
      A general point is $(2+2t,1-3t,6-3t)$. On the $xy$-plane $z=0$, so $t=2$ and the point is $(6,-5,0)$.
  - key: intersecting-lines
    topic: distances
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      The line through $(1,2,-1)$ with direction ratios $2,1,3$ meets the line through $(4,k,3)$ with direction ratios $1,-2,2$. Find $k$.
    answer: '6'
    solution: |-
      With parameters $s$ and $t$, the $x$ and $z$ coordinates give $1+2s=4+t$ and $-1+3s=3+2t$. So $s=2$ and $t=1$.

      The $y$ coordinates then give $4=k-2$, so $k=6$.
  - key: skew-line-distance
    topic: distances
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      One line passes through $(1,0,2)$ with direction ratios $1,2,2$, and another through $(4,2,0)$ with direction ratios $2,2,3$. The shortest distance between them is
    options:
      - '$\dfrac83$'
      - '$12$'
      - '$4$'
      - '$\sqrt{17}$'
    answer: 'C'
    solution: |-
      The cross product of the directions is $(2,1,-2)$, of length 3. Its dot product with the joining vector $(3,2,-2)$ is 12. The distance is $12/3=4$.
  - key: image-in-line
    topic: distances
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Find the image of $(4,2,2)$ in the line

      $$\frac{x-1}2=\frac{y+1}1=\frac{z-2}{-2}$$
    options:
      - '$(2,-2,-2)$'
      - '$(3,0,0)$'
      - '$(-2,-4,2)$'
      - '$(5,4,4)$'
    answer: 'A'
    solution: |-
      The vector from the point to a general point of the line is $(2t-3,t-3,-2t)$. It is perpendicular to $(2,1,-2)$ when $9t-9=0$, so the foot is $(3,0,0)$.

      The foot is the midpoint of the point and its image, so the image is $(2,-2,-2)$.
  - key: least-sum-of-distances
    topic: distances
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A point $P$ moves on the line $2x=y=z$. For $A(3,3,0)$ and $B(9,6,12)$, the least value of $PA+PB$ is
    options:
      - '$3\sqrt{21}$'
      - '$3+6\sqrt5$'
      - '$15$'
      - '$3\sqrt{17}$'
    answer: 'C'
    solution: |-
      A unit vector along the line is $\frac13(1,2,2)$. The feet of $A$ and $B$ lie 3 and 15 units along it from the origin, and their perpendicular distances are 3 and 6.

      Rotating $B$ about the line changes no distance $PB$. Rotate it into the plane of $A$ and the line, on the side opposite to $A$. The shortest path is then straight.

      $$\sqrt{12^2+(3+6)^2}=15$$

      The length $AB=3\sqrt{21}$ cannot be reached, since $AB$ does not meet the line.
