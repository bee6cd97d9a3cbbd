name: Vector Algebra
class: 12
examUnits: [Vector algebra]
streams: [JEE, MHTCET]
topics:
  - key: dot-product
    name: Components and dot product
    remedy: |-
      Students add magnitudes as though the vectors were parallel, or divide a projection by the wrong length. For the length of a sum, square it and expand with dot products. For a projection, divide by the length of the vector that you project onto.
  - key: cross-product
    name: Cross product and areas
    remedy: |-
      The sign change in $\vec b\times\vec a=-\vec a\times\vec b$ is often lost when brackets are expanded. Keep the order of every factor, and check that your result is perpendicular to both vectors. Halve the magnitude for a triangle, or for a parallelogram given by its diagonals.
note: |-
  ### Basics

  The vector from $A$ to $B$ is the position vector of $B$ minus that of $A$. Divide a non-zero vector by its length to get a **unit vector**. Parallel vectors have proportional components.

  ### Dot product

  The result is a number. Use it for angles, projections and lengths. It is positive for an acute angle, zero for a right angle and negative for an obtuse angle. When a question gives the magnitude of a sum, **square it**.

  ### Cross product

  The result is a vector perpendicular to both factors, directed by the right-hand rule.

  - Its magnitude is the area of the parallelogram on the two vectors.
  - Reversing the order reverses the sign.
  - It is zero for parallel vectors.
  - It is not associative.

  Neither product allows cancellation. If $\vec a\times\vec b=\vec a\times\vec c$ with $\vec a$ non-zero, you know only that $\vec b-\vec c$ is a multiple of $\vec a$.
formulas:
  - key: dot-product
    name: Dot product
    expression: '$$\vec a\cdot\vec b=|\vec a||\vec b|\cos\theta$$'
    note: '$\theta$ is the angle between the vectors. In components this is $a_1b_1+a_2b_2+a_3b_3$.'
  - key: scalar-projection
    name: Scalar projection
    expression: '$$\frac{\vec a\cdot\vec b}{|\vec b|}$$'
    note: 'The signed projection of $\vec a$ on a non-zero vector $\vec b$.'
  - key: section-formula
    name: Section formula
    expression: '$$\vec r=\frac{m\vec b+n\vec a}{m+n}$$'
    note: 'The point that divides the segment from $\vec a$ to $\vec b$ internally in the ratio $m:n$.'
  - key: magnitude-of-a-cross-product
    name: Magnitude of a cross product
    expression: '$$|\vec a\times\vec b|=|\vec a||\vec b|\sin\theta$$'
    note: 'The area of the parallelogram with these sides at angle $\theta$; halve it for the triangle.'
  - key: area-from-diagonals
    name: Area from diagonals
    expression: '$$A=\tfrac12|\vec d_1\times\vec d_2|$$'
    note: '$\vec d_1$ and $\vec d_2$ are the diagonals of a parallelogram.'
  - key: lagranges-identity
    name: Lagrange's identity
    expression: '$$|\vec a\times\vec b|^2+(\vec a\cdot\vec b)^2=a^2b^2$$'
    note: '$a$ and $b$ are the magnitudes of the two vectors.'
  - key: length-of-a-sum
    name: Length of a sum
    expression: '$$|\vec a+\vec b|^2=a^2+b^2+2\,\vec a\cdot\vec b$$'
    note: '$a$ and $b$ are the magnitudes. For a difference, subtract the last term.'
questions:
  - key: opposite-vector
    topic: dot-product
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The vector of magnitude 14 directed opposite to $2\hat i-3\hat j+6\hat k$ is
    options:
      - '$4\hat i-6\hat j+12\hat k$'
      - '$-4\hat i+6\hat j-12\hat k$'
      - '$-4\hat i-6\hat j-12\hat k$'
      - '$-28\hat i+42\hat j-84\hat k$'
    answer: 'B'
    solution: |-
      The given vector has length $\sqrt{4+9+36}=7$. Multiplying it by $-2$ reverses it and makes its length 14.
  - key: scalar-projection
    topic: dot-product
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The scalar projection of $4\hat i+\hat j-\hat k$ on $2\hat i-\hat j+2\hat k$ is
    options:
      - '$\dfrac5{3\sqrt2}$'
      - '$\dfrac59$'
      - '$\dfrac53$'
      - '$\dfrac{11}3$'
    answer: 'C'
    solution: |-
      The dot product is $8-1-2=5$. Divide by 3, the length of the vector projected onto, to get $5/3$.
  - key: area-from-diagonals
    topic: cross-product
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A parallelogram has diagonals $2\hat i+2\hat k$ and $\hat i+4\hat j-\hat k$. Its area is
    options:
      - '$72$'
      - '$6$'
      - '$3$'
      - '$12$'
    answer: 'B'
    solution: |-
      The cross product is $-8\hat i+4\hat j+8\hat k$, of length 12. For diagonals, the area is half of this, or 6.
  - key: parameter-for-obtuse-angle
    topic: dot-product
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The angle between $t\hat i+2\hat j-3\hat k$ and $t\hat i+t\hat j+5\hat k$ is obtuse exactly when
    options:
      - '$t<-5$ or $t>3$'
      - '$-3<t<5$'
      - '$-5\le t\le3$'
      - '$-5<t<3$'
    answer: 'D'
    solution: |-
      The vectors are never parallel, so the angle is obtuse exactly when the dot product $t^2+2t-15$ is negative. This gives $-5<t<3$. At either end value the angle is a right angle.
  - key: cross-product-of-combinations
    topic: cross-product
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Given $|\vec a|=2$, $|\vec b|=5$ and $\vec a\cdot\vec b=6$, find

      $$|(\vec a+2\vec b)\times(3\vec a-\vec b)|$$
    answer: '56'
    solution: |-
      Expanding gives $-\vec a\times\vec b+6\,\vec b\times\vec a$, which is $-7\,\vec a\times\vec b$. Since $|\vec a\times\vec b|=\sqrt{100-36}=8$, the magnitude is 56.
  - key: two-unit-vectors
    topic: dot-product
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      The unit vectors $\vec a$ and $\vec b$ satisfy $|2\vec a+\vec b|=\sqrt7$. Which statements are true?
    options:
      - '$\vec a-2\vec b$ is perpendicular to $\vec a$'
      - '$|\vec a-\vec b|=1$'
      - '$|\vec a\times\vec b|=\frac12$'
      - 'The angle between $\vec a$ and $\vec b$ is $120^\circ$'
    answer: 'A, B'
    solution: |-
      Squaring gives $5+4\,\vec a\cdot\vec b=7$, so $\vec a\cdot\vec b=1/2$ and the angle is $60^\circ$.

      Then $|\vec a-\vec b|^2=2-1=1$ and $(\vec a-2\vec b)\cdot\vec a=0$. The cross product has magnitude $\sqrt3/2$.
  - key: vector-from-two-products
    topic: cross-product
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Let $\vec a=\hat i+\hat j-\hat k$. A vector $\vec c$ satisfies $\vec a\cdot\vec c=4$ and $\vec a\times\vec c=2\hat i+\hat j+3\hat k$. The sum of the three components of $\vec c$ is
    options:
      - '$4$'
      - '$\dfrac23$'
      - '$\dfrac43$'
      - '$2$'
    answer: 'D'
    solution: |-
      With $\vec c=(x,y,z)$, the cross product gives $y+z=2$, $-x-z=1$ and $y-x=3$. So $\vec c=(x,x+3,-x-1)$.

      The dot product gives $3x+4=4$, so $\vec c=(0,3,-1)$ and the sum is 2. Reversing the cross product gives $2/3$.
  - key: greatest-magnitude
    topic: dot-product
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $|\vec a|=|\vec b|=2$ and $\vec a\cdot\vec b=2$. Find the greatest value of $|\vec c|$ if

      $$(\vec c-\vec a)\cdot(\vec c-2\vec b)=6$$
    options:
      - '$3+\sqrt7$'
      - '$3+2\sqrt7$'
      - '$\sqrt3+\sqrt7$'
      - '$\sqrt6+\sqrt7$'
    answer: 'A'
    solution: |-
      Let $\vec m=\frac12(\vec a+2\vec b)$ and $\vec d=\frac12(\vec a-2\vec b)$, so $|\vec m|^2=7$ and $|\vec d|^2=3$. The condition becomes

      $$|\vec c-\vec m|^2-|\vec d|^2=6$$

      Thus $\vec c$ lies at distance 3 from $\vec m$. Its greatest length is $3+\sqrt7$, when it points along $\vec m$.
