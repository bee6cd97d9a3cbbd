name: Probability II
class: 12
examUnits: [Statistics and probability]
streams: [JEE, MHTCET]
topics:
  - key: conditional
    name: Conditional probability and independence
    remedy: |-
      Students confuse independent events with mutually exclusive ones, or divide by the probability of the wrong event. The event after "given" is the new sample space and goes in the denominator. Multiply plain probabilities only when independence is stated or proved.
  - key: bayes
    name: Total probability and Bayes' theorem
    remedy: |-
      The chance of the evidence given a cause is often reported as the chance of the cause given the evidence. Draw a tree with the causes first and multiply along each branch. Divide the branch you need by the sum of all branches that give the evidence.
  - key: random-variables
    name: Random variables
    remedy: |-
      Students average the values without weighting them, or report $E(X^2)$ as the variance. Tabulate every value and check that the probabilities total 1. Then subtract the square of the mean from $E(X^2)$.
note: |-
  ### Conditioning

  Knowing that $B$ has occurred shrinks the sample space to $B$. In general, $P(A\mid B)$ differs from $P(B\mid A)$.

  Events are **independent** when knowing one does not change the probability of the other; their complements are then independent too. **Mutually exclusive** events with positive probabilities are never independent. For "at least one", subtract the probability of none from 1.

  ### Causes and evidence

  1. List causes that are mutually exclusive and exhaustive.
  2. Multiply the probability of each cause by the probability of the evidence under it.
  3. Add these products for the **total probability**.
  4. Divide one product by the total for **Bayes' theorem**.

  ### Random variables

  The probabilities in a distribution add up to 1. The mean is a weighted average and need not be a possible value. The variance is never negative and does not change when a constant is added.
formulas:
  - key: conditional-probability
    name: Conditional probability
    expression: '$$P(A\mid B)=\frac{P(A\cap B)}{P(B)}$$'
    note: 'The probability of $A$ given $B$, for $P(B)>0$.'
  - key: independent-events
    name: Independent events
    expression: '$$P(A\cap B)=P(A)P(B)$$'
    note: 'Holds exactly when $A$ and $B$ are independent.'
  - key: total-probability
    name: Total probability
    expression: '$$P(A)=\sum_iP(E_i)P(A\mid E_i)$$'
    note: 'The events $E_i$ partition the sample space and have positive probabilities.'
  - key: bayes-theorem
    name: Bayes' theorem
    expression: '$$P(E\mid A)=\frac{P(E)P(A\mid E)}{P(A)}$$'
    note: '$E$ is a cause and $A$ the evidence; find $P(A)>0$ by total probability.'
  - key: mean-of-a-random-variable
    name: Mean of a random variable
    expression: '$$E(X)=\sum_ix_ip_i$$'
    note: '$X$ takes the value $x_i$ with probability $p_i$.'
  - key: variance-of-a-random-variable
    name: Variance of a random variable
    expression: '$$\sigma^2=E(X^2)-(E(X))^2$$'
    note: '$E(X^2)=\sum x_i^2p_i$, and $\sigma$ is the standard deviation.'
  - key: repeated-independent-trials
    name: Repeated independent trials
    expression: '$$P(X=r)=\binom nrp^rq^{n-r}$$'
    note: 'Exactly $r$ successes in $n$ independent trials, each with success probability $p=1-q$.'
questions:
  - key: conditional-from-values
    topic: conditional
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      If $P(E)=0.6$, $P(F)=0.4$ and $P(E\cap F)=0.12$, then $P(E\mid F)$ is
    options:
      - '$0.2$'
      - '$0.6$'
      - '$0.3$'
      - '$0.24$'
    answer: 'C'
    solution: |-
      Divide by the probability of the given event: $0.12/0.4=0.3$. The value 0.2 is $P(F\mid E)$.
  - key: independent-union
    topic: conditional
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      $E$ and $F$ are independent, with $P(E)=0.2$ and $P(E\cup F)=0.68$. Then $P(F)$ is
    options:
      - '$0.6$'
      - '$0.4$'
      - '$0.48$'
      - '$0.32$'
    answer: 'A'
    solution: |-
      With $p=P(F)$, $0.68=0.2+p-0.2p$, so $p=0.6$. Treating the events as mutually exclusive gives 0.48.
  - key: late-for-college
    topic: bayes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Meera takes the bus on 70% of days and cycles on the rest. She is late on 10% of bus days and 20% of cycling days. The probability that she is late on a randomly chosen day is
    options:
      - '$0.30$'
      - '$0.13$'
      - '$0.15$'
      - '$0.17$'
    answer: 'B'
    solution: |-
      Weight each rate by how often it applies: $0.7(0.1)+0.3(0.2)=0.13$. The plain average 0.15 ignores the weights.
  - key: mean-with-unknown-constant
    topic: random-variables
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      $X$ takes only the values 1, 2 and 3, with $P(X=x)=kx^2$. The mean of $X$ is
    options:
      - '$\dfrac73$'
      - '$7$'
      - '$2$'
      - '$\dfrac{18}7$'
    answer: 'D'
    solution: |-
      The probabilities total $14k=1$. The mean is $(1+8+27)/14=18/7$.
  - key: which-coin
    topic: bayes
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A box holds three fair coins and one coin that shows heads with probability $3/4$. A coin chosen at random is tossed twice and shows heads both times. The probability that it is the biased coin is
    options:
      - '$\dfrac13$'
      - '$\dfrac37$'
      - '$\dfrac9{13}$'
      - '$\dfrac9{16}$'
    answer: 'B'
    solution: |-
      The biased branch has probability $\frac14\cdot\frac9{16}=\frac9{64}$, and the fair branch $\frac34\cdot\frac14=\frac{12}{64}$. The answer is $9/21=3/7$.

      Ignoring that there are three fair coins gives $9/13$.
  - key: variance-of-draw
    topic: random-variables
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      Two pens are drawn at random, without replacement, from 3 red and 2 blue pens. Find the variance of the number of red pens drawn, to two decimal places.
    answer: '0.36'
    solution: |-
      The counts 0, 1 and 2 have probabilities 0.1, 0.6 and 0.3. So $E(X)=1.2$ and $E(X^2)=1.8$. The variance is $1.8-1.44=0.36$.
  - key: smallest-given-largest
    topic: conditional
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Three fair dice are thrown. Given that the largest number shown is 5, the probability that the smallest is 2 is
    options:
      - '$\dfrac{18}{61}$'
      - '$\dfrac{24}{61}$'
      - '$\dfrac{18}{125}$'
      - '$\dfrac{37}{61}$'
    answer: 'A'
    solution: |-
      The largest is 5 in $5^3-4^3=61$ outcomes.

      The sets $2,3,5$ and $2,4,5$ have six orders each, while $2,2,5$ and $2,5,5$ have three each. The probability is $18/61$.
  - key: stopping-time-parity
    topic: conditional
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A fair die is thrown until the first six appears. Given that no throw showed a one, the probability that the total number of throws was even is
    options:
      - '$\dfrac49$'
      - '$\dfrac15$'
      - '$\dfrac5{11}$'
      - '$\dfrac25$'
    answer: 'D'
    solution: |-
      To stop at throw $n$ without showing a 1, every earlier throw must be 2, 3, 4 or 5. This has probability $\frac16\left(\frac23\right)^{n-1}$.

      Summing over all $n$ gives $1/2$. Summing over even $n$ gives $\frac{1/9}{1-4/9}=\frac15$. The ratio is $2/5$.

      Treating the die as five-faced gives $4/9$, which misses that the condition makes short runs more likely.
