name: Units and Measurements
class: 11
examUnits: [Units and measurements]
streams: [JEE, NEET, MHTCET]
topics:
  - key: dimensions
    name: Units and dimensions
    remedy: |-
      Students recall dimensions from memory and lose a power of length or time. Rebuild each one from a defining equation, such as $F = 6\pi\eta rv$ for viscosity. Then check that terms which are added have the same dimensions and that every exponent or angle has none.
  - key: errors
    name: Errors and measuring instruments
    remedy: |-
      The usual slips are subtracting errors in a quotient and correcting a zero error with the wrong sign. Add the fractional errors, each multiplied by the magnitude of its power. For an instrument, write true reading = observed reading minus zero error, and keep the sign of the zero error.
note: |-
  ### Dimensions

  - SI has seven base units: metre, kilogram, second, ampere, kelvin, mole and candela.
  - Only quantities with the **same dimensions** can be added or equated. The argument of a sine, logarithm or exponential is dimensionless.
  - Dimensional analysis finds powers, but never a pure number such as $2\pi$.
  - A larger unit gives a smaller numerical value.

  ### Significant figures

  - Leading zeros never count. Trailing zeros count when the number has a decimal point.
  - A product keeps the fewest significant figures of its factors; a sum keeps the fewest decimal places.

  ### Errors and instruments

  - In a sum or a difference, add the **absolute** errors.
  - In a product or a quotient, add the **fractional** errors, each times its power. Measure the quantity with the highest power most carefully.
  - Reading = main scale reading + coinciding division $\times$ least count. Subtract the zero error with its sign.
formulas:
  - key: conversion-of-units
    name: Conversion of units
    expression: '$$n_1u_1 = n_2u_2$$'
    note: '$n$ is the numerical value of a quantity in the unit $u$. The quantity itself does not depend on the system of units.'
  - key: error-in-a-sum-or-difference
    name: Error in a sum or difference
    expression: '$$\Delta Z = \Delta A + \Delta B$$'
    note: 'Maximum absolute error in $Z = A \pm B$. The errors add even for a difference.'
  - key: error-in-a-product-of-powers
    name: Error in a product of powers
    expression: '$$\frac{\Delta Z}{Z} = p\frac{\Delta A}{A} + q\frac{\Delta B}{B}$$'
    note: 'For $Z = A^pB^q$ or $A^p/B^q$ with positive $p$ and $q$, and small, independent errors.'
  - key: mean-absolute-error
    name: Mean absolute error
    expression: '$$\overline{\Delta a} = \frac{1}{n}\sum \lvert a_i - \bar a\rvert$$'
    note: '$a_i$ are $n$ readings of one quantity and $\bar a$ is their mean.'
  - key: least-count-of-vernier-callipers
    name: Least count of vernier callipers
    expression: '$$\mathrm{LC} = 1\,\mathrm{MSD} - 1\,\mathrm{VSD}$$'
    note: 'MSD and VSD are one main scale and one vernier division. If $N$ VSD equal $(N-1)$ MSD, the least count is $1/N$ of an MSD.'
  - key: least-count-of-a-screw-gauge
    name: Least count of a screw gauge
    expression: '$$\mathrm{LC} = \frac{\text{pitch}}{N}$$'
    note: 'The pitch is the advance in one full turn, and $N$ is the number of circular scale divisions.'
questions:
  - key: foil-significant-figures
    topic: errors
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The mass of a piece of foil is recorded as $0.040500\,\mathrm{g}$. How many significant figures does this reading have?
    options:
      - '$5$'
      - '$3$'
      - '$6$'
      - '$7$'
    answer: 'A'
    solution: |-
      The zeros before the 4 only fix the decimal point. The digits 4, 0, 5, 0, 0 all count, so there are five. Dropping the trailing zeros gives three, but after a decimal point they are significant.
  - key: decaying-pressure-constants
    topic: dimensions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The excess pressure in a pipe varies with distance $x$ and time $t$ as $P = \alpha x\,e^{-\beta t}$. The dimensions of $\alpha/\beta$ are
    options:
      - '$[\mathrm{ML^{-2}T^{-3}}]$'
      - '$[\mathrm{ML^{-1}T^{-1}}]$'
      - '$[\mathrm{ML^{-2}T^{-1}}]$'
      - '$[\mathrm{ML^{-2}T^{-2}}]$'
    answer: 'C'
    solution: |-
      The exponent is dimensionless, so $[\beta] = \mathrm{T^{-1}}$. The constant $\alpha$ is a pressure per length, $\mathrm{ML^{-2}T^{-2}}$. Their ratio is $\mathrm{ML^{-2}T^{-1}}$. It is $\beta t$, not $\beta$, that has no dimensions.
  - key: wire-density-error
    topic: errors
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      The mass, radius and length of a wire are measured with maximum errors of $1\%$, $1.5\%$ and $2\%$ respectively. Find the maximum error in its calculated density, in per cent.
    answer: '6'
    solution: |-
      The density is $\rho = m/(\pi r^2 l)$, so the error in the radius counts twice: $1 + 2(1.5) + 2 = 6\%$.
  - key: energy-in-new-units
    topic: dimensions
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In a system of units, the units of mass, length and time are $2\,\mathrm{kg}$, $5\,\mathrm{m}$ and $10\,\mathrm{s}$. What is the numerical value of an energy of $20\,\mathrm{J}$ in this system?
    options:
      - '$4$'
      - '$40$'
      - '$200$'
      - '$10$'
    answer: 'B'
    solution: |-
      Energy has dimensions $[\mathrm{ML^2T^{-2}}]$, so the new unit is $2 \times 5^2/10^2 = 0.5\,\mathrm{J}$. The value is $20/0.5 = 40$. Multiplying by the unit instead of dividing gives 10.
  - key: screw-gauge-reading
    topic: errors
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A screw gauge has a pitch of $0.5\,\mathrm{mm}$ and 50 circular divisions. With the jaws closed, the zero of the main scale is just hidden and the 46th circular division lies on the reference line. With a rod between the jaws, the main scale reads $2.5\,\mathrm{mm}$ and the circular scale reads 27. The diameter of the rod is
    options:
      - '$2.77\,\mathrm{mm}$'
      - '$2.73\,\mathrm{mm}$'
      - '$2.81\,\mathrm{mm}$'
      - '$2.31\,\mathrm{mm}$'
    answer: 'C'
    solution: |-
      The least count is $0.5/50 = 0.01\,\mathrm{mm}$. The closed screw has gone 4 divisions past zero, so the zero error is $-0.04\,\mathrm{mm}$.

      The observed reading is $2.77\,\mathrm{mm}$, and the diameter is $2.77 - (-0.04) = 2.81\,\mathrm{mm}$. Taking the error as $+0.04\,\mathrm{mm}$ gives $2.73\,\mathrm{mm}$.
  - key: liquid-length-scale
    topic: dimensions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A liquid has density $\rho$, surface tension $S$ and coefficient of viscosity $\eta$. Which combination has the dimensions of length?
    options:
      - '$\dfrac{\eta^2}{\rho S}$'
      - '$\dfrac{\eta^3}{\rho S^2}$'
      - '$\dfrac{S^2}{\rho\eta}$'
      - '$\dfrac{\eta}{\rho S}$'
    answer: 'A'
    solution: |-
      $[\eta] = \mathrm{ML^{-1}T^{-1}}$, $[\rho] = \mathrm{ML^{-3}}$ and $[S] = \mathrm{MT^{-2}}$.

      Then $[\eta^2] = \mathrm{M^2L^{-2}T^{-2}}$ and $[\rho S] = \mathrm{M^2L^{-3}T^{-2}}$, whose ratio is a length. The combination $\eta^3/(\rho S^2)$ is a time.
  - key: focal-length-uncertainty
    topic: errors
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A convex lens forms a real image. The object and image distances are measured independently as $(30.0 \pm 0.3)\,\mathrm{cm}$ and $(60.0 \pm 0.6)\,\mathrm{cm}$. The focal length, with its maximum error, is
    options:
      - '$(20.0 \pm 0.9)\,\mathrm{cm}$'
      - '$(20.0 \pm 0.6)\,\mathrm{cm}$'
      - '$(20.0 \pm 0.4)\,\mathrm{cm}$'
      - '$(20.0 \pm 0.2)\,\mathrm{cm}$'
    answer: 'D'
    solution: |-
      With magnitudes, $1/f = 1/u + 1/v$ gives $f = 20.0\,\mathrm{cm}$. Differentiating,

      $$\frac{\Delta f}{f^2} = \frac{\Delta u}{u^2} + \frac{\Delta v}{v^2}$$

      The right side is $5 \times 10^{-4}\,\mathrm{cm^{-1}}$, so $\Delta f = 0.2\,\mathrm{cm}$. Adding fractional errors in $uv/(u+v)$ gives $0.6\,\mathrm{cm}$, which wrongly treats the numerator and denominator as independent.
  - key: radiating-charge
    topic: dimensions
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      The power radiated by a slowly moving charged particle depends only on its charge $q$, its acceleration $a$, the permittivity $\varepsilon_0$ and the speed of light $c$. An alpha particle and a deuteron are released in the same uniform electric field. The ratio of the power radiated by the alpha particle to that radiated by the deuteron is
    options:
      - '$2$'
      - '$4$'
      - '$16$'
      - '$1$'
    answer: 'B'
    solution: |-
      Power has no dimension of current, so $q$ and $\varepsilon_0$ appear only as $q^2/\varepsilon_0$, with dimensions $\mathrm{ML^3T^{-2}}$. Matching mass fixes its power at 1.

      Put $P \propto (q^2/\varepsilon_0)a^xc^y$. Length gives $3 + x + y = 2$ and time gives $2 + 2x + y = 3$, so $x = 2$ and $y = -3$. Thus $P \propto q^2a^2$.

      Both particles have the same $q/m$ and so the same acceleration. The alpha particle has twice the charge, and the ratio is 4. Ignoring its greater mass gives 16.
  - key: match-quantities-to-dimensions
    topic: dimensions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each quantity with its dimensions.

      | Quantity | Dimensions |
      | --- | --- |
      | P. Angular impulse | I. $\mathrm{MT^{-2}}$ |
      | Q. Energy density | II. $\mathrm{MT^{-3}}$ |
      | R. Spring constant | III. $\mathrm{ML^2T^{-1}}$ |
      | S. Wave intensity | IV. $\mathrm{ML^{-1}T^{-2}}$ |
    options:
      - 'P-II, Q-IV, R-I, S-III'
      - 'P-III, Q-IV, R-II, S-I'
      - 'P-III, Q-I, R-IV, S-II'
      - 'P-III, Q-IV, R-I, S-II'
    answer: 'D'
    solution: |-
      Angular impulse is torque times time, $\mathrm{ML^2T^{-1}}$. Energy density is energy per volume, $\mathrm{ML^{-1}T^{-2}}$. A spring constant is force per length, $\mathrm{MT^{-2}}$. Intensity is power per area, $\mathrm{MT^{-3}}$.
