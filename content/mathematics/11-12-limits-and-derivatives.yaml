name: Limits and Derivatives
class: 11
examUnits: ['Limit, continuity and differentiability']
streams: [JEE, MHTCET]
topics:
  - key: limits
    name: Limits
    remedy: |-
      Students treat $0/0$ as an answer, or replace $\sin x$ by $x$ inside a difference where the leading terms cancel. Factorise or rationalise until the standard limits appear as factors. With a modulus or a greatest integer, find the left and right limits separately.
  - key: derivatives
    name: Derivatives
    remedy: |-
      Common errors are multiplying the derivatives of two factors and reversing the numerator of the quotient rule. Write $u$, $v$, $u'$ and $v'$ separately before combining them, and substitute the point last. When a limit contains $f(a + h)$, rewrite it using the definition of $f'(a)$.
note: |-
  ### What a limit says

  A limit describes values **near** a point, not the value at it. It exists only when the left and right limits agree.

  ### Finding a limit

  Substitute first. If the result is $0/0$:
  - For polynomials, cancel the common factor.
  - For square roots, multiply by the conjugate.
  - For trigonometric functions, build $\sin u/u$ with the same $u$ above and below, in **radians**.
  - If $x$ tends to $a \ne 0$, try putting $x = a + h$.

  If a quotient has a finite limit and its denominator tends to zero, its numerator must tend to zero too. This is how unknown constants are found.

  ### Derivatives

  The derivative is the limit of the slope of a chord, and gives the slope of the tangent. Sums are differentiated term by term, but products and quotients need their own rules. The derivatives of $\sin x$, $\cos x$ and $\tan x$ are $\cos x$, $-\sin x$ and $\sec^2x$.
formulas:
  - key: power-limit
    name: Power limit
    expression: '$$\lim_{x \to a}\frac{x^n - a^n}{x - a} = na^{n-1}$$'
    note: 'For a positive integer $n$, and for any rational $n$ when $a > 0$.'
  - key: sine-limit
    name: Sine limit
    expression: '$$\lim_{x \to 0}\frac{\sin x}{x} = 1$$'
    note: '$x$ is in radians. The same holds with $\tan x$.'
  - key: cosine-limit
    name: Cosine limit
    expression: '$$\lim_{x \to 0}\frac{1 - \cos x}{x^2} = \frac12$$'
    note: 'Follows from $1 - \cos x = 2\sin^2(x/2)$, with $x$ in radians.'
  - key: exponential-limit
    name: Exponential limit
    expression: '$$\lim_{x \to 0}\frac{e^x - 1}{x} = 1$$'
    note: 'With base $a > 0$ in place of $e$, the limit is $\ln a$.'
  - key: first-principles
    name: First principles
    expression: '$$f''(x) = \lim_{h \to 0}\frac{f(x + h) - f(x)}{h}$$'
    note: 'The derivative exists when this limit is finite and the same from both sides.'
  - key: product-rule
    name: Product rule
    expression: '$$(uv)'' = u''v + uv''$$'
    note: 'For differentiable functions $u$ and $v$.'
  - key: quotient-rule
    name: Quotient rule
    expression: '$$\left(\frac uv\right)'' = \frac{u''v - uv''}{v^2}$$'
    note: 'For differentiable $u$ and $v$, wherever $v \ne 0$.'
questions:
  - key: polynomial-slope
    topic: derivatives
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      If $f(x) = 2x^3 - 5x + 4$, then $f'(2)$ equals
    options:
      - '$10$'
      - '$19$'
      - '$7$'
      - '$23$'
    answer: 'B'
    solution: |-
      $f'(x) = 6x^2 - 5$, so $f'(2) = 19$. The value 10 is $f(2)$.
  - key: ratio-of-quadratics-limit
    topic: limits
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The value of $\displaystyle\lim_{x \to 3}\frac{x^2 + x - 12}{x^2 - 9}$ is
    options:
      - '$1$'
      - '$4/3$'
      - '$7/6$'
      - '$0$'
    answer: 'C'
    solution: |-
      Cancelling $x - 3$ leaves $\frac{x + 4}{x + 3}$, which tends to $7/6$.
  - key: trigonometric-quotient-limit
    topic: limits
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Find $\displaystyle\lim_{x \to 0}\frac{1 - \cos6x}{x\tan2x}$.
    answer: '9'
    solution: |-
      The numerator is $2\sin^2 3x$, so on division by $x^2$ it tends to 18. The denominator divided by $x^2$ tends to 2. The limit is 9.
  - key: quotient-slope
    topic: derivatives
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      If $f(x) = \dfrac{3x + 1}{x^2 + 2}$, then $f'(1)$ equals
    options:
      - '$3/2$'
      - '$17/9$'
      - '$-1/9$'
      - '$1/9$'
    answer: 'D'
    solution: |-
      At $x = 1$, $u = 4$, $u' = 3$, $v = 3$ and $v' = 2$. So $f'(1) = (9 - 8)/9 = 1/9$. Dividing the two derivatives gives $3/2$.
  - key: one-sided-limits
    topic: limits
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      Let $f(x) = \dfrac{x^2 - 4}{|x - 2|}$ for $x \ne 2$. Which statements are correct?
    options:
      - '$\lim_{x \to 2^+} f(x) = 0$'
      - '$\lim_{x \to 2} |f(x)| = 4$'
      - '$\lim_{x \to 2} f(x) = 4$'
      - '$\lim_{x \to 2^-} f(x) = -4$'
    answer: 'B, D'
    solution: |-
      For $x > 2$, $f(x) = x + 2$, which tends to 4. For $x < 2$, $f(x) = -(x + 2)$, which tends to $-4$. So $f$ has no limit at 2, but $|f|$ tends to 4 from both sides.
  - key: limit-from-derivative
    topic: derivatives
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      If $f(3) = 4$ and $f'(3) = 5$, then $\displaystyle\lim_{x \to 3}\frac{x^2f(3) - 9f(x)}{x - 3}$ equals
    options:
      - '$21$'
      - '$69$'
      - '$-21$'
      - '$-45$'
    answer: 'C'
    solution: |-
      Write the numerator as $(x^2 - 9)f(3) - 9(f(x) - f(3))$. After division by $x - 3$ it tends to $6f(3) - 9f'(3) = -21$.
  - key: constants-from-limit
    topic: limits
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      If $\displaystyle\lim_{x \to 2}\frac{\sqrt{ax + b} - 3}{x^2 - 4} = \frac14$, then $a - b$ equals
    options:
      - '$3$'
      - '$9$'
      - '$15$'
      - '$0$'
    answer: 'B'
    solution: |-
      The numerator must vanish at 2, so $2a + b = 9$. Rationalising leaves $a(x - 2)$ above, and the limit is $a/(4 \times 6) = 1/4$. Thus $a = 6$, $b = -3$ and $a - b = 9$.
  - key: fourth-order-limit
    topic: limits
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      For real constants $a$ and $b$, the following limit is finite. What is its value?

      $$\lim_{x \to 0}\frac{\cos3x + a\cos x + b}{x^4}$$
    options:
      - '$3$'
      - '$15/4$'
      - '$6$'
      - '$27/8$'
    answer: 'A'
    solution: |-
      Put $u = 1 - \cos x$, so that $u/x^2 \to 1/2$. With $\cos3x = 4\cos^3x - 3\cos x$, the numerator is $(1 + a + b) - (9 + a)u + 12u^2 - 4u^3$.

      A finite limit needs the first two terms to vanish, so $a = -9$ and $b = 8$. The limit is then $12 \times (1/2)^2 = 3$.
