name: Determinants
class: 12
examUnits: [Matrices and determinants]
streams: [JEE, MHTCET]
topics:
  - key: linear-systems
    name: Determinants and linear systems
    remedy: |-
      Students conclude from a zero determinant that a system has infinitely many solutions, when it may have none. After finding the parameter, substitute it back and eliminate to see whether the equations agree. When expanding, write the cofactor signs first, and remember that $kA$ has a factor $k$ in every row.
  - key: adjoint
    name: Adjoint and inverse
    remedy: |-
      The usual slips are not transposing the cofactor matrix and recalling the wrong power of the determinant. Derive each result from $A\operatorname{adj}A=|A|I$. Check an inverse by multiplying one row of it into the original matrix.
note: |-
  ### Evaluating

  Expand along the row or column with the most zeros, using alternating cofactor signs.

  - Swapping two rows changes the sign.
  - Multiplying one row by $k$ multiplies the determinant by $k$.
  - Adding a multiple of one row to another changes nothing.
  - Two proportional rows make the determinant zero.

  The same rules hold for columns. Determinants multiply over products but **do not add** over sums.

  ### Inverse

  The adjoint is the **transpose** of the cofactor matrix. A square matrix has an inverse exactly when its determinant is not zero.

  ### Linear systems

  - If $|A|\ne0$, the system $AX=B$ has exactly one solution.
  - If $|A|=0$, it has either no solution or infinitely many. Eliminate variables to decide which.
  - The homogeneous system $AX=O$ is always consistent, and has non-zero solutions exactly when $|A|=0$.
formulas:
  - key: determinant-of-a-scalar-multiple
    name: Determinant of a scalar multiple
    expression: '$$|kA|=k^n|A|$$'
    note: '$A$ is a square matrix of order $n$ and $k$ is a number.'
  - key: determinant-of-a-product
    name: Determinant of a product
    expression: '$$|AB|=|A|\,|B|$$'
    note: '$A$ and $B$ are square and of the same order. Also $|A^T|=|A|$.'
  - key: cofactor
    name: Cofactor
    expression: '$$C_{ij}=(-1)^{i+j}M_{ij}$$'
    note: 'The minor $M_{ij}$ is the determinant left after deleting row $i$ and column $j$.'
  - key: inverse-by-the-adjoint
    name: Inverse by the adjoint
    expression: '$$A^{-1}=\frac{\operatorname{adj}A}{|A|}$$'
    note: 'Holds when $|A|\ne0$.'
  - key: determinant-of-the-adjoint
    name: Determinant of the adjoint
    expression: '$$|\operatorname{adj}A|=|A|^{n-1}$$'
    note: '$A$ is a square matrix of order $n\ge2$.'
  - key: area-of-a-triangle
    name: Area of a triangle
    expression: '$$\pm\frac12\begin{vmatrix}x_1&y_1&1\\x_2&y_2&1\\x_3&y_3&1\end{vmatrix}$$'
    note: 'The vertices are $(x_i,y_i)$. Take the non-negative value; zero means collinear points.'
  - key: cramers-rule
    name: Cramer's rule
    expression: '$$x_i=\frac{\Delta_i}{\Delta}$$'
    note: '$\Delta\ne0$ is the coefficient determinant; $\Delta_i$ has column $i$ replaced by the constants.'
questions:
  - key: second-order-value
    topic: linear-systems
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The value of $\begin{vmatrix}5&-2\\3&4\end{vmatrix}$ is
    options:
      - '$26$'
      - '$14$'
      - '$-26$'
      - '$23$'
    answer: 'A'
    solution: |-
      The value is $5(4)-(-2)(3)=26$. Losing the sign of $-2$ gives 14.
  - key: scalar-multiple
    topic: linear-systems
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      $A$ is a $3\times3$ matrix with $|A|=5$. Then $|2A|$ equals
    options:
      - '$30$'
      - '$40$'
      - '$10$'
      - '$20$'
    answer: 'B'
    solution: |-
      Each of the three rows gives a factor 2, so $|2A|=2^3\cdot5=40$. Doubling only one row would give 10.
  - key: triangular-value
    topic: linear-systems
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Evaluate

      $$\begin{vmatrix}2&7&5\\0&-3&8\\0&0&4\end{vmatrix}$$
    options:
      - '$0$'
      - '$-24$'
      - '$3$'
      - '$24$'
    answer: 'B'
    solution: |-
      A triangular determinant is the product of its diagonal entries: $2(-3)(4)=-24$. Their sum, 3, is the trace.
  - key: non-singular-system
    topic: linear-systems
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The coefficient determinant of three linear equations in three unknowns is $-6$. The system has
    options:
      - 'infinitely many solutions'
      - 'no solution'
      - 'exactly three solutions'
      - 'exactly one solution'
    answer: 'D'
    solution: |-
      The determinant is not zero, so the coefficient matrix is invertible and $X=A^{-1}B$ is the only solution. The sign of the determinant does not matter.
  - key: cofactor-of-entry
    topic: linear-systems
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Find the cofactor of the entry 5 in

      $$\begin{vmatrix}1&4&2\\3&0&5\\2&7&6\end{vmatrix}$$
    options:
      - '$1$'
      - '$-15$'
      - '$-1$'
      - '$5$'
    answer: 'A'
    solution: |-
      Deleting row 2 and column 3 leaves the minor $7-8=-1$. The cofactor is $(-1)^{2+3}(-1)=1$.
  - key: singular-parameter
    topic: linear-systems
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      For which value of $k$ is this matrix singular?

      $$\begin{bmatrix}1&2&3\\2&k&1\\0&1&2\end{bmatrix}$$
    options:
      - '$-\dfrac{13}{2}$'
      - '$-\dfrac32$'
      - '$\dfrac{15}{2}$'
      - '$\dfrac32$'
    answer: 'D'
    solution: |-
      Along the first row, the determinant is $(2k-1)-8+6$, or $2k-3$. It is zero at $k=3/2$.

      Missing the negative sign of the middle cofactor gives $-13/2$.
  - key: triangle-with-unknown-vertex
    topic: linear-systems
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The triangle with vertices $(1,2)$, $(5,4)$ and $(3,k)$ has area 6. The possible values of $k$ are
    options:
      - '$-3$ and $9$'
      - '$-6$ and $6$'
      - '$0$ and $6$'
      - '$1.5$ and $4.5$'
    answer: 'C'
    solution: |-
      Subtracting the first vertex from the others, the area is $\frac12|4(k-2)-4|$, or $|2k-6|$. Setting this to 6 gives $k=0$ or $k=6$.

      Dropping the factor $\frac12$ gives 1.5 and 4.5.
  - key: inconsistent-pair
    topic: linear-systems
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The equations $kx+4y=2$ and $9x+ky=3$ have no solution for
    options:
      - '$k=6$ only'
      - '$k=6$ and $k=-6$'
      - '$k=-6$ only'
      - 'no real value of $k$'
    answer: 'C'
    solution: |-
      The determinant $k^2-36$ is zero at $k=\pm6$. At $k=6$ both equations reduce to $3x+2y=1$, giving infinitely many solutions.

      At $k=-6$ they become $3x-2y=-1$ and $3x-2y=1$, which contradict each other.
  - key: three-row-operations
    topic: linear-systems
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A third-order determinant has value 7. Its first two rows are swapped, its third row is multiplied by 3, and then twice the first row is added to the second. The new value is
    options:
      - '$-21$'
      - '$-42$'
      - '$21$'
      - '$-189$'
    answer: 'A'
    solution: |-
      The swap gives $-7$ and scaling one row gives $-21$. Adding a multiple of one row to another does not change the value.
  - key: solve-three-equations
    topic: linear-systems
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Find the product $xyz$ if

      $$\begin{aligned}x+y+z&=9\\2x-y+z&=5\\x+2y-z&=4\end{aligned}$$
    answer: '24'
    solution: |-
      Adding the third equation to each of the others gives $2x+3y=13$ and $3x+y=9$. So $x=2$, $y=3$ and $z=4$, and the product is 24.
  - key: homogeneous-system
    topic: linear-systems
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Find the sum of all values of $k$ for which this system has a non-zero solution.

      $$\begin{aligned}x+ky+z&=0\\kx+y+2z&=0\\x+y+z&=0\end{aligned}$$
    options:
      - '$1$'
      - '$-3$'
      - '$2$'
      - '$3$'
    answer: 'D'
    solution: |-
      The coefficient determinant must be zero. It equals $-1-k(k-2)+(k-1)$, which factorises as $-(k-1)(k-2)$. The values 1 and 2 add up to 3.
  - key: dependent-third-equation
    topic: linear-systems
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      This system has infinitely many solutions. Find $(\lambda,\mu)$.

      $$\begin{aligned}x+y+z&=4\\x+2y+4z&=7\\2x+5y+\lambda z&=\mu\end{aligned}$$
    options:
      - '$(13,17)$'
      - '$(11,17)$'
      - '$(11,25)$'
      - '$(13,25)$'
    answer: 'B'
    solution: |-
      The third equation must be $p$ times the first plus $q$ times the second. From $p+q=2$ and $p+2q=5$, we get $p=-1$ and $q=3$.

      So $\lambda=-1+12=11$ and $\mu=-4+21=17$.
  - key: equal-row-sums
    topic: linear-systems
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Find the set of all roots of

      $$\begin{vmatrix}x&2&5\\5&x&2\\5&2&x\end{vmatrix}=0$$
    options:
      - '$\{-7,2,5\}$'
      - '$\{-5,-2,7\}$'
      - '$\{-7,-5,-2\}$'
      - '$\{2,5,7\}$'
    answer: 'A'
    solution: |-
      Add the other columns to the first and take out the factor $x+7$. Subtracting the first row from the other two then leaves a triangular determinant with diagonal $1$, $x-2$, $x-5$.

      So $(x+7)(x-2)(x-5)=0$, and the roots are $-7$, 2 and 5.
  - key: derivative-of-determinant
    topic: linear-systems
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Find $f'(2)$ if

      $$f(x)=\begin{vmatrix}x&x^2&1\\1&2x&3\\0&2&x\end{vmatrix}$$
    options:
      - '$-2$'
      - '$2$'
      - '$6$'
      - '$30$'
    answer: 'C'
    solution: |-
      Expanding gives $x(2x^2-6)-x^3+2$, so $f(x)=x^3-6x+2$. Then $f'(2)=12-6=6$.

      Differentiating all the entries at once gives 2; a determinant is differentiated one row at a time.
  - key: general-identities
    topic: linear-systems
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      Which statements hold for all real $3\times3$ matrices $P$ and $Q$?
    options:
      - '$|P+Q|=|P|+|Q|$'
      - '$|-P|=|P|$'
      - '$|PQ|=|QP|$'
      - '$|P-P^T|=0$'
    answer: 'C, D'
    solution: |-
      Both products have determinant $|P||Q|$. The matrix $S=P-P^T$ is skew-symmetric of order 3, so $|S|=|S^T|=-|S|$ and $|S|=0$.

      Taking $P=Q=I$ disproves the other two, as $|-I|=-1$ and $|2I|=8$.
  - key: trigonometric-range
    topic: linear-systems
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      As $\theta$ takes all real values, find the range of

      $$\begin{vmatrix}3&\sin\theta&\cos\theta\\\sin\theta&1&0\\\cos\theta&4&4\end{vmatrix}$$
    options:
      - '$[6,13]$'
      - '$[8,12]$'
      - '$[8,11]$'
      - '$[7,12]$'
    answer: 'D'
    solution: |-
      With $s=\sin\theta$ and $c=\cos\theta$, the expansion is $12-4s^2-c^2+4sc$. In double angles this is

      $$\tfrac{19}{2}+\tfrac32\cos2\theta+2\sin2\theta$$

      The amplitude is $\sqrt{9/4+4}=5/2$, so the range is $[7,12]$. Adding the two amplitudes directly gives the wrong range $[6,13]$.
  - key: cyclic-roots
    topic: linear-systems
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The roots of $x^3-4x^2+x+3=0$ are $\alpha$, $\beta$ and $\gamma$. Evaluate

      $$\begin{vmatrix}\alpha&\beta&\gamma\\\beta&\gamma&\alpha\\\gamma&\alpha&\beta\end{vmatrix}$$
    options:
      - '$52$'
      - '$-52$'
      - '$-56$'
      - '$-60$'
    answer: 'B'
    solution: |-
      The determinant is $3\alpha\beta\gamma-\sum\alpha^3$. This factorises as $-s(s^2-3q)$, where $s=\sum\alpha=4$ and $q=\sum\alpha\beta=1$.

      Its value is $-4(16-3)=-52$.
  - key: combined-columns
    topic: linear-systems
    type: numeric
    difficulty: 4
    mode: standard
    stem: |-
      A $3\times3$ matrix $P$ has columns $u$, $v$, $w$ and determinant 4. The matrix $Q$ has columns $u+2v$, $v+2w$, $w+2u$, in that order. Find $\det Q+\det(P+Q)$.
    answer: '100'
    solution: |-
      Split each column of $Q$ into its two terms. Only the choices $(u,v,w)$ and $(2v,2w,2u)$ have no repeated column, and a cyclic change of three columns keeps the sign. So $\det Q=(1+8)4=36$.

      $P+Q$ has columns $2(u+v)$, $2(v+w)$, $2(w+u)$. In the same way its determinant is $8(1+1)4=64$. The sum is 100.
  - key: three-equations-two-unknowns
    topic: linear-systems
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Find all real values of $t$ for which this system in $x$ and $y$ is consistent.

      $$\begin{aligned}x+y&=1\\tx+2y&=3\\2x+ty&=4\end{aligned}$$
    options:
      - '$2$ and $5$'
      - '$2$ only'
      - '$5$ only'
      - 'All except $2$ and $5$'
    answer: 'C'
    solution: |-
      A common solution needs the determinant of the coefficients and constants to be zero.

      $$\begin{vmatrix}1&1&1\\t&2&3\\2&t&4\end{vmatrix}=(t-2)(t-5)$$

      At $t=5$, the pair $x=1/3$, $y=2/3$ satisfies all three equations. At $t=2$ the lines are parallel and distinct, so a zero determinant alone is not enough.
  - key: sum-of-determinants
    topic: linear-systems
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Find $D_1+D_2+\dots+D_{10}$, where

      $$D_r=\begin{vmatrix}r&1&2\\r^2&3&1\\1&0&2\end{vmatrix}$$
    options:
      - '$-490$'
      - '$1050$'
      - '$-390$'
      - '$-445$'
    answer: 'A'
    solution: |-
      Expanding along the first column, $D_r=6r-2r^2-5$. With $\sum r=55$ and $\sum r^2=385$, the sum is $330-770-50=-490$.

      Counting the constant term once instead of ten times gives $-445$.
  - key: power-sums-of-roots
    topic: linear-systems
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $S_n$ be the sum of the $n$th powers of the three roots of $x^3-4x+1=0$. Evaluate

      $$\begin{vmatrix}S_1&S_2&S_3\\S_2&S_3&S_4\\S_3&S_4&S_5\end{vmatrix}$$
    options:
      - '$283$'
      - '$229$'
      - '$-283$'
      - '$-229$'
    answer: 'D'
    solution: |-
      From the coefficients, $S_0=3$, $S_1=0$ and $S_2=8$. The equation gives $S_{n+3}=4S_{n+1}-S_n$, so $S_3=-3$, $S_4=32$ and $S_5=-20$.

      $$\begin{vmatrix}0&8&-3\\8&-3&32\\-3&32&-20\end{vmatrix}$$

      This equals $-8(-64)-3(247)$, or $-229$.
  - key: count-systems-with-line
    topic: linear-systems
    type: numeric
    difficulty: 5
    mode: standard
    stem: |-
      Each of $a,b,c,d$ is chosen from $\{-2,-1,0,1,2\}$. For how many ordered choices do the common solutions $(x,y)$ of $ax+by=0$ and $cx+dy=0$ form exactly one straight line?
    answer: '128'
    solution: |-
      We need $ad=bc$, with the coefficients not all zero.

      Among the 25 ordered pairs, the product 0 occurs 9 times, each of $\pm1$ twice, each of $\pm2$ four times and each of $\pm4$ twice. So $ad=bc$ in $81+2(4+16+4)=129$ ways.

      The all-zero choice gives the whole plane, which leaves 128.
  - key: nearest-solution
    topic: linear-systems
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      The system below has more than one real solution. If $m$ is the least value of $x^2+y^2+z^2$ over its solutions, find $a+b+m$.

      $$\begin{aligned}x+y+z&=5\\x-y+2z&=8\\3x+y+az&=b\end{aligned}$$
    options:
      - '$30$'
      - '$22$'
      - '$35$'
      - '$49$'
    answer: 'C'
    solution: |-
      Matching the $x$ and $y$ terms, the third equation must be twice the first plus the second. So $a=4$ and $b=18$.

      Putting $y=t$ gives $x=2-3t$ and $z=3+2t$. The sum of squares is $14t^2+13$, so $m=13$ and $a+b+m=35$.
  - key: singular-matrix-polynomial
    topic: linear-systems
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      $A$ is a real $2\times2$ matrix with $\det(A^2+4I)=0$. Then $\det(A^2+A+I)$ equals
    options:
      - '$5$'
      - '$13$'
      - '$9$'
      - '$21$'
    answer: 'B'
    solution: |-
      Let $p(t)=\det(A-tI)$, a real quadratic with leading coefficient 1. Factorising $A^2+4I$ gives $p(2i)\,p(-2i)=0$. Non-real roots occur in conjugate pairs, so $p(t)=t^2+4$.

      Thus $A$ has trace 0 and determinant 4, and its characteristic equation gives $A^2=-4I$.

      The required value is $\det(A-3I)=p(3)=13$. Substituting $\det A$ into the polynomial wrongly gives 21.
  - key: count-skew-matrices
    topic: linear-systems
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      How many skew-symmetric $3\times3$ matrices $A$ with integer entries satisfy $\det(4I-A^2)=676$?
    options:
      - '$54$'
      - '$24$'
      - '$6$'
      - '$30$'
    answer: 'D'
    solution: |-
      $4I-A^2$ is the product of $2I+A$ and its transpose $2I-A$, so $\det(2I+A)=\pm26$.

      With $a,b,c$ above the diagonal of $A$, expansion gives $8+2(a^2+b^2+c^2)$, which is positive. Hence $a^2+b^2+c^2=9$.

      Magnitudes $3,0,0$ give $3\cdot2=6$ matrices, and $2,2,1$ give $3\cdot8=24$. The total is 30.
  - key: determinant-of-adjoint
    topic: adjoint
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      $A$ is a $3\times3$ matrix with $A\operatorname{adj}A=-3I$. Then $\det(\operatorname{adj}A)$ equals
    options:
      - '$9$'
      - '$-3$'
      - '$-9$'
      - '$-27$'
    answer: 'A'
    solution: |-
      Since $A\operatorname{adj}A=|A|I$, we have $|A|=-3$. For order 3, the adjoint has determinant $|A|^2=9$.
  - key: second-order-inverse
    topic: adjoint
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The inverse of $\begin{bmatrix}4&3\\2&2\end{bmatrix}$ is
    options:
      - '$\dfrac12\begin{bmatrix}4&-3\\-2&2\end{bmatrix}$'
      - '$\dfrac12\begin{bmatrix}2&-2\\-3&4\end{bmatrix}$'
      - '$\dfrac12\begin{bmatrix}2&-3\\-2&4\end{bmatrix}$'
      - '$\dfrac1{14}\begin{bmatrix}2&-3\\-2&4\end{bmatrix}$'
    answer: 'C'
    solution: |-
      The determinant is $8-6=2$. Swapping the diagonal entries and negating the other two gives the adjoint $\begin{bmatrix}2&-3\\-2&4\end{bmatrix}$. Divide it by 2.
  - key: inverse-plus-adjoint
    topic: adjoint
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      $A$ is a $3\times3$ matrix with determinant 2. The determinant of $A^{-1}+\operatorname{adj}A$ is
    options:
      - '$\dfrac{27}{8}$'
      - '$\dfrac{27}{2}$'
      - '$\dfrac92$'
      - '$\dfrac32$'
    answer: 'B'
    solution: |-
      $\operatorname{adj}A=2A^{-1}$, so the sum is $3A^{-1}$. Its determinant is $3^3/2=27/2$.

      Adding the two determinants gives $9/2$, but determinants do not add.
