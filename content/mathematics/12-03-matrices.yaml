name: Matrices
class: 12
examUnits: [Matrices and determinants]
streams: [JEE, MHTCET]
topics:
  - key: operations
    name: Matrix operations and powers
    remedy: |-
      Students carry number algebra over to matrices, assuming $AB=BA$ or squaring entry by entry. Keep factors in order and multiply rows into columns. For a high power, compute $A^2$ first, or split $A$ into a multiple of $I$ and a matrix whose powers vanish.
  - key: transpose-inverse
    name: Transpose, symmetry and inverse
    remedy: |-
      The order of factors is often left unchanged when a product is transposed or inverted. Reverse it every time. To test an expression for symmetry, transpose the whole of it and compare the result with the original.
note: |-
  ### Products

  The product $AB$ exists when the number of columns of $A$ equals the number of rows of $B$. Multiplication is associative and distributive, but **not commutative**. A product can be zero although neither factor is, so cancel a matrix only when it is invertible.

  ### Transpose

  - A **symmetric** matrix equals its transpose.
  - A **skew-symmetric** matrix equals the negative of its transpose, so its diagonal entries are zero.
  - Every square matrix is the sum of one of each kind, in exactly one way.
  - Transposing or inverting a product reverses its order.

  ### Powers and inverses

  Compute the square and look for a pattern. The binomial theorem applies only to matrices that commute, and $I$ commutes with every square matrix of its order. If a matrix satisfies a polynomial equation with a non-zero constant term, rearrange it as $AB=I$ to read off the inverse.
formulas:
  - key: entry-of-a-product
    name: Entry of a product
    expression: '$$(AB)_{ij}=\sum_k a_{ik}b_{kj}$$'
    note: 'If $A$ is $m\times n$ and $B$ is $n\times p$, then $AB$ is $m\times p$.'
  - key: transpose-of-a-product
    name: Transpose of a product
    expression: '$$(AB)^T=B^TA^T$$'
    note: 'Holds whenever $AB$ is defined.'
  - key: inverse-of-a-product
    name: Inverse of a product
    expression: '$$(AB)^{-1}=B^{-1}A^{-1}$$'
    note: '$A$ and $B$ are invertible and of the same order.'
  - key: symmetric-part
    name: Symmetric part
    expression: '$$P=\tfrac12(A+A^T)$$'
    note: 'For any square matrix $A$, $P^T=P$.'
  - key: skew-symmetric-part
    name: Skew-symmetric part
    expression: '$$Q=\tfrac12(A-A^T)$$'
    note: '$Q^T=-Q$. Adding the symmetric part gives back $A$.'
  - key: characteristic-equation-of-order-two
    name: Characteristic equation of order two
    expression: '$$A^2-(\operatorname{tr}A)A+|A|I=O$$'
    note: 'For any $2\times2$ matrix; $\operatorname{tr}A$ is the sum of its diagonal entries.'
  - key: orthogonal-matrix
    name: Orthogonal matrix
    expression: '$$AA^T=A^TA=I$$'
    note: 'The rows are mutually perpendicular unit vectors, and $A^{-1}=A^T$.'
questions:
  - key: order-of-product
    topic: operations
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      $P$ is a $2\times3$ matrix and $Q$ is a $4\times3$ matrix. The order of $PQ^T$ is
    options:
      - '$4\times2$'
      - '$3\times3$'
      - '$2\times4$'
      - '$2\times3$'
    answer: 'C'
    solution: |-
      $Q^T$ is $3\times4$. A $2\times3$ matrix times a $3\times4$ matrix is $2\times4$.
  - key: power-of-triangular-matrix
    topic: operations
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      If $A=\begin{bmatrix}1&3\\0&1\end{bmatrix}$, the sum of all the entries of $A^{20}$ is
    options:
      - '$3^{20}+2$'
      - '$59$'
      - '$100$'
      - '$62$'
    answer: 'D'
    solution: |-
      Each multiplication by $A$ adds 3 to the top right entry and leaves the rest unchanged. That entry becomes 60, so the sum is $1+60+1=62$.

      A matrix power is not found by raising each entry to that power.
  - key: skew-part-entry
    topic: transpose-inverse
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The matrix $\begin{bmatrix}2&7\\1&4\end{bmatrix}$ is written as $P+Q$, with $P$ symmetric and $Q$ skew-symmetric. The entry in row 2, column 1 of $Q$ is
    options:
      - '$-3$'
      - '$-6$'
      - '$4$'
      - '$3$'
    answer: 'A'
    solution: |-
      Calling the matrix $A$, we have $Q=\tfrac12(A-A^T)$. So $q_{21}=\tfrac12(1-7)=-3$. The value 4 is the corresponding entry of $P$.
  - key: inverse-from-equation
    topic: transpose-inverse
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A square matrix satisfies $A^2-3A+5I=O$. Then $A^{-1}$ equals
    options:
      - '$\frac13(A+5I)$'
      - '$\frac15(3I+A)$'
      - '$\frac15(A-3I)$'
      - '$\frac15(3I-A)$'
    answer: 'D'
    solution: |-
      Rearranging gives $A(3I-A)=5I$. So $A^{-1}=\frac15(3I-A)$.
  - key: symmetric-and-skew-products
    topic: transpose-inverse
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      $P$ is symmetric and $Q$ is skew-symmetric, both of order 3. Which statements must be true?
    options:
      - '$PQ-QP$ is symmetric'
      - '$PQP$ is symmetric'
      - '$PQ+QP$ is skew-symmetric'
      - '$Q^2$ is skew-symmetric'
    answer: 'A, C'
    solution: |-
      $(PQ)^T=-QP$ and $(QP)^T=-PQ$. So transposing leaves $PQ-QP$ unchanged and changes the sign of $PQ+QP$.

      $(Q^2)^T=Q^2$, so $Q^2$ is symmetric. $(PQP)^T=-PQP$, so $PQP$ is skew-symmetric.
  - key: idempotent-expansion
    topic: operations
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      A non-zero square matrix satisfies $A^2=A$. If $(I+2A)^4=I+kA$, find $k$.
    answer: '80'
    solution: |-
      $(I+2A)^2=I+4A+4A^2$, which is $I+8A$. Squaring again gives $I+16A+64A$, so $k=80$.
  - key: count-symmetric-matrices
    topic: transpose-inverse
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      How many symmetric $3\times3$ matrices $A$ with entries from $\{-1,0,1\}$ are such that the diagonal entries of $A^2$ add up to 4?
    options:
      - '$72$'
      - '$84$'
      - '$2016$'
      - '$12$'
    answer: 'B'
    solution: |-
      As $A^2=AA^T$, its diagonal sum is the sum of the squares of all entries of $A$. With $d$ non-zero entries on the diagonal and $m$ above it, $d+2m=4$.

      For $d=0$, $m=2$ there are $3\cdot2^2=12$ matrices. For $d=2$, $m=1$ there are $(3\cdot2^2)(3\cdot2)=72$. The total is 84.

      Ignoring symmetry gives $\binom94 2^4=2016$.
  - key: sum-of-matrix-powers
    topic: operations
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Let $A=\begin{bmatrix}4&-1\\4&0\end{bmatrix}$. The sum of all the entries of $A+A^2+\dots+A^8$ is
    options:
      - '$6399$'
      - '$5889$'
      - '$11778$'
      - '$1128$'
    answer: 'A'
    solution: |-
      Write $A=2I+N$, where $N=\begin{bmatrix}2&-1\\4&-2\end{bmatrix}$ and $N^2=O$. By the binomial theorem,

      $$A^n=2^nI+n2^{n-1}N$$

      For $n=1$ to 8, $\sum2^n=510$ and $\sum n2^{n-1}=7\cdot2^8+1$, which is 1793.

      The entries of $I$ total 2 and those of $N$ total 3, giving $1020+5379=6399$.
  - key: equal-matrices
    topic: operations
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      Find $x$ and $y$ if

      $$\begin{bmatrix}x+y&3\\0&x-y\end{bmatrix}=\begin{bmatrix}9&3\\0&5\end{bmatrix}$$
    options:
      - '$x=2,\ y=7$'
      - '$x=7,\ y=2$'
      - '$x=7,\ y=-2$'
      - '$x=9,\ y=5$'
    answer: 'B'
    solution: |-
      Corresponding entries are equal, so $x+y=9$ and $x-y=5$. Adding gives $x=7$, and then $y=2$.
  - key: entry-from-rule
    topic: operations
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      The entries of a $3\times3$ matrix are $a_{ij}=i^2-2j$. The entry in the third row and second column is
    options:
      - '$3$'
      - '$-2$'
      - '$5$'
      - '$2$'
    answer: 'C'
    solution: |-
      The first index is the row, so $a_{32}=9-4=5$. Swapping the indices gives $-2$.
  - key: unknowns-in-skew-matrix
    topic: transpose-inverse
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      The matrix below is skew-symmetric. Find $p+q+r$.

      $$\begin{bmatrix}0&4&p\\q&r&-1\\-7&1&0\end{bmatrix}$$
    options:
      - '$-3$'
      - '$-11$'
      - '$3$'
      - '$11$'
    answer: 'C'
    solution: |-
      From $a_{ij}=-a_{ji}$, we get $p=7$, $q=-4$ and $r=0$. The sum is 3.
  - key: matrix-quadratic
    topic: operations
    type: single
    difficulty: 3
    mode: ncert
    stem: |-
      If $A=\begin{bmatrix}2&1\\3&4\end{bmatrix}$ and $A^2=6A+kI$, then $k$ equals
    options:
      - '$-5$'
      - '$5$'
      - '$-8$'
      - '$11$'
    answer: 'A'
    solution: |-
      Multiplying rows into columns, $A^2=\begin{bmatrix}7&6\\18&19\end{bmatrix}$. Subtracting $6A$ leaves $-5I$, so $k=-5$.

      Squaring each entry instead would suggest $-8$.
