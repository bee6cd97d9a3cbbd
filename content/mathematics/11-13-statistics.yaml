name: Statistics
class: 11
examUnits: [Statistics and probability]
streams: [JEE, MHTCET]
topics:
  - key: mean-deviation
    name: Averages and mean deviation
    remedy: |-
      Students pick the median from unsorted data, or divide by the number of rows instead of the total frequency. Sort the values, and note whether deviations are wanted about the mean or the median. Take absolute values and multiply each by its frequency before adding.
  - key: variance
    name: Variance and standard deviation
    remedy: |-
      Students mix up variance with standard deviation, and average the variances of groups with different means. Convert every summary to $\sum x$ and $\sum x^2$, make the changes there, and convert back. Adding a constant leaves the variance alone, while multiplying by $k$ multiplies it by $k^2$.
note: |-
  ### Centre and spread

  The mean uses every value, while the **median** is the middle of the sorted data. For grouped data, let each class be represented by its midpoint and weight it by its frequency.
  - The **range** is the largest value minus the smallest.
  - The **mean deviation** averages the absolute distances from a centre. It is least about the median.
  - The **variance** averages the squared distances from the mean. Its square root is the standard deviation, which has the units of the data.

  ### Changing the data

  Adding a constant moves the mean but leaves these measures of spread unchanged. Multiplying by $k$ multiplies the standard deviation by $|k|$ and the variance by $k^2$.

  ### Corrected or combined data

  Recover the totals $\sum x = n\bar x$ and $\sum x^2 = n(\sigma^2 + \bar x^2)$. Adjust both, and use the **new** mean in the new variance. A negative variance always signals an error.
formulas:
  - key: mean-of-a-distribution
    name: Mean of a distribution
    expression: '$$\bar x = \frac{\sum f_ix_i}{N}$$'
    note: '$f_i$ is the frequency of $x_i$ and $N = \sum f_i$.'
  - key: median-of-grouped-data
    name: Median of grouped data
    expression: '$$M = l + \frac{N/2 - C}{f}\,h$$'
    note: 'The median class has lower limit $l$, frequency $f$ and width $h$; $C$ is the cumulative frequency before it.'
  - key: mean-deviation
    name: Mean deviation
    expression: '$$\text{MD} = \frac{\sum f_i|x_i - a|}{N}$$'
    note: '$a$ is the chosen centre, usually the mean or the median.'
  - key: variance
    name: Variance
    expression: '$$\sigma^2 = \frac{\sum f_ix_i^2}{N} - \bar x^2$$'
    note: 'The mean of the squares minus the square of the mean; $\sigma$ is the standard deviation.'
  - key: linear-change-of-data
    name: Linear change of data
    expression: '$$\sigma_y = |a|\,\sigma_x$$'
    note: 'When $y = ax + b$ for every value. The mean becomes $a\bar x + b$.'
  - key: consecutive-integers
    name: Consecutive integers
    expression: '$$\sigma^2 = \frac{n^2 - 1}{12}$$'
    note: 'For $n$ consecutive integers. For an AP, multiply by the square of the common difference.'
questions:
  - key: median-of-six
    topic: mean-deviation
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The median of 14, 3, 21, 9, 6 and 19 is
    options:
      - '$15$'
      - '$10.5$'
      - '$11.5$'
      - '$12$'
    answer: 'C'
    solution: |-
      In order the values are 3, 6, 9, 14, 19, 21. The median is $(9 + 14)/2 = 11.5$. Using the unsorted list gives 15.
  - key: deviation-about-mean
    topic: mean-deviation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The mean deviation of 2, 5, 6, 12 and 15 about their mean is
    options:
      - '$4.4$'
      - '$0.0$'
      - '$4.0$'
      - '$5.5$'
    answer: 'A'
    solution: |-
      The mean is 8, and the absolute deviations 6, 3, 2, 4 and 7 add to 22. So the mean deviation is $4.4$. About the median it would be $4.0$.
  - key: transformed-spread
    topic: variance
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A set of values of $x$ has variance 16. The standard deviation of the values $7 - 3x$ is
    options:
      - '$144$'
      - '$48$'
      - '$19$'
      - '$12$'
    answer: 'D'
    solution: |-
      The standard deviation of $x$ is 4. It is multiplied by $|-3|$ and is not affected by adding 7, so it becomes 12. The new variance is 144.
  - key: frequency-table-variance
    topic: variance
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Find the variance of this distribution.

      | Value | Frequency |
      | --- | --- |
      | 1 | 4 |
      | 3 | 3 |
      | 5 | 2 |
      | 7 | 1 |
    answer: '4'
    solution: |-
      $N = 10$, $\sum fx = 30$ and $\sum fx^2 = 130$. The variance is $13 - 3^2 = 4$.
  - key: corrected-observation
    topic: variance
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Ten observations have mean 12 and variance 20. One of them, recorded as 6, should have been 16. The correct variance is
    options:
      - '$42$'
      - '$20$'
      - '$17$'
      - '$29$'
    answer: 'C'
    solution: |-
      The sum rises from 120 to 130, so the mean is 13. The sum of squares goes from 1640 to $1640 - 36 + 256 = 1860$. The variance is $186 - 169 = 17$. Keeping the old mean gives 42.
  - key: grouped-deviation-about-median
    topic: mean-deviation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      What is the mean deviation about the median for these marks?

      | Marks | Students |
      | --- | --- |
      | 0 to 10 | 3 |
      | 10 to 20 | 5 |
      | 20 to 30 | 10 |
      | 30 to 40 | 2 |
    options:
      - '$7.4$'
      - '$7.1$'
      - '$6.5$'
      - '$10.0$'
    answer: 'B'
    solution: |-
      With $N = 20$, the median is $20 + \frac{10 - 8}{10} \times 10 = 22$. The class midpoints are 17, 7, 3 and 13 from it. The weighted sum is $51 + 35 + 30 + 26 = 142$, giving $7.1$. Using the midpoint 25 as the median gives $6.5$.
  - key: variance-of-second-group
    topic: variance
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The marks of 50 students have mean 56 and variance 46. Twenty of them have mean 50 and variance 10. The variance of the marks of the other thirty is
    options:
      - '$46$'
      - '$30$'
      - '$70$'
      - '$54$'
    answer: 'B'
    solution: |-
      The other thirty have mean $(2800 - 1000)/30 = 60$. Adding squared deviations about 56 gives $50 \times 46 = 20(10 + 36) + 30(\sigma^2 + 16)$, so $\sigma^2 = 30$. Ignoring the difference between the means gives 70.
  - key: largest-possible-observation
    topic: variance
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Eleven real observations have mean 10 and variance 30. One of them is 0. The greatest value that any of the observations can take is
    options:
      - '$10 + \sqrt{230}$'
      - '$10 + 10\sqrt3$'
      - '$11 + 2\sqrt{55}$'
      - '$11 + 3\sqrt{22}$'
    answer: 'D'
    solution: |-
      The other ten have sum 110 and sum of squares $11 \times 130 = 1430$. Their mean is 11 and their squared deviations from it add to 220.

      If one deviation is $d$, the other nine add to $-d$, and their squares add to at least $d^2/9$, with equality when they are equal.

      So $10d^2/9 \le 220$ and $d \le 3\sqrt{22}$. The greatest value is $11 + 3\sqrt{22}$. Ignoring the known observation gives $10 + 10\sqrt3$.
