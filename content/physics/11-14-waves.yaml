name: Waves
class: 11
examUnits: [Oscillations and waves]
streams: [JEE, NEET, MHTCET]
topics:
  - key: travelling
    name: Travelling waves and wave speed
    remedy: |-
      Students confuse the speed of the wave with the speed of a particle of the medium. Put the equation in the form $A\sin(kx - \omega t)$: the wave moves at $\omega/k$, while a particle reaches $A\omega$. The medium fixes the wave speed and the source fixes the frequency.
  - key: standing
    name: Standing waves and beats
    remedy: |-
      Overtones are often confused with harmonics, especially in a closed pipe, which has only odd harmonics. Sketch the nodes and antinodes before writing a frequency. For beats, list both possible frequencies and test each against the change described.
note: |-
  ### Travelling waves

  - A wave carries energy without carrying the medium along.
  - Opposite signs of $kx$ and $\omega t$ mean travel towards positive $x$.
  - On entering a new medium, the **frequency** stays the same while speed and wavelength change.
  - The speed of sound in a gas varies as $\sqrt T$. At a fixed temperature it does not depend on pressure.

  ### Standing waves

  - Reflection at a rigid end reverses the displacement; reflection at a free end does not.
  - Neighbouring nodes are $\lambda/2$ apart. All points between them move in phase.
  - A string fixed at both ends and an open pipe have all harmonics.
  - A pipe closed at one end has only **odd** harmonics, so its first overtone is the third harmonic.
  - In a resonance tube, successive resonating lengths differ by $\lambda/2$, whatever the end correction.

  ### Beats

  - The beat frequency is the difference of the two frequencies.
  - Wax lowers the frequency of a fork; filing its prongs raises it.
formulas:
  - key: progressive-wave
    name: Progressive wave
    expression: '$$y = A\sin(kx - \omega t)$$'
    note: 'Travels towards positive $x$, with $k = 2\pi/\lambda$ and speed $v = \omega/k = f\lambda$.'
  - key: speed-on-a-string
    name: Speed on a string
    expression: '$$v = \sqrt{\frac T\mu}$$'
    note: '$T$ is the tension and $\mu$ the mass per unit length.'
  - key: speed-of-sound-in-a-gas
    name: Speed of sound in a gas
    expression: '$$v = \sqrt{\frac{\gamma P}{\rho}} = \sqrt{\frac{\gamma RT}{M}}$$'
    note: 'For adiabatic compressions of an ideal gas of molar mass $M$ at absolute temperature $T$.'
  - key: phase-and-path-difference
    name: Phase and path difference
    expression: '$$\Delta\phi = \frac{2\pi}{\lambda}\Delta x$$'
    note: 'For two points $\Delta x$ apart along a progressive wave at one instant.'
  - key: string-or-open-pipe
    name: String or open pipe
    expression: '$$f_n = \frac{nv}{2L}$$'
    note: '$n = 1, 2, 3, \ldots$ for a string fixed at both ends or a pipe open at both ends, of length $L$.'
  - key: closed-pipe
    name: Closed pipe
    expression: '$$f_n = \frac{(2n - 1)v}{4L}$$'
    note: '$n = 1, 2, 3, \ldots$ for a pipe closed at one end, neglecting the end correction.'
  - key: beat-frequency
    name: Beat frequency
    expression: '$$f_b = \lvert f_1 - f_2\rvert$$'
    note: 'The number of loudness maxima per second from two nearly equal frequencies.'
questions:
  - key: sound-enters-water
    topic: travelling
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The sound of a whistle passes from air into a swimming pool. Which of its properties is unchanged?
    options:
      - 'Intensity'
      - 'Speed'
      - 'Frequency'
      - 'Wavelength'
    answer: 'C'
    solution: |-
      The water surface is driven at the frequency of the arriving wave. The speed and wavelength are greater in water, and reflection reduces the intensity.
  - key: speed-from-wave-equation
    topic: travelling
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A wave on a string is $y = 0.02\sin(5x + 150t)$ in SI units. It travels at
    options:
      - '$3\,\mathrm{m\,s^{-1}}$ towards negative $x$'
      - '$3\,\mathrm{m\,s^{-1}}$ towards positive $x$'
      - '$30\,\mathrm{m\,s^{-1}}$ towards positive $x$'
      - '$30\,\mathrm{m\,s^{-1}}$ towards negative $x$'
    answer: 'D'
    solution: |-
      The speed is $\omega/k = 150/5 = 30\,\mathrm{m\,s^{-1}}$. To keep the phase constant, $x$ must fall as $t$ grows. The value $3\,\mathrm{m\,s^{-1}}$ is the greatest speed of a particle.
  - key: wire-fundamental
    topic: standing
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A wire of length $0.5\,\mathrm{m}$ and mass $2\,\mathrm{g}$ is fixed at both ends under a tension of $160\,\mathrm{N}$. Find its fundamental frequency in hertz.
    answer: '200'
    solution: |-
      $\mu = 0.004\,\mathrm{kg\,m^{-1}}$, so $v = \sqrt{160/0.004} = 200\,\mathrm{m\,s^{-1}}$. Then $f = v/(2L) = 200\,\mathrm{Hz}$.
  - key: closed-pipe-overtone
    topic: standing
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A pipe $50\,\mathrm{cm}$ long is closed at one end. The speed of sound is $340\,\mathrm{m\,s^{-1}}$. Neglecting the end correction, its second overtone is at
    options:
      - '$850\,\mathrm{Hz}$'
      - '$510\,\mathrm{Hz}$'
      - '$340\,\mathrm{Hz}$'
      - '$1020\,\mathrm{Hz}$'
    answer: 'A'
    solution: |-
      The fundamental is $v/(4L) = 170\,\mathrm{Hz}$. Only odd harmonics occur, so the second overtone is the fifth harmonic, $850\,\mathrm{Hz}$. The third harmonic, $510\,\mathrm{Hz}$, is the first overtone.
  - key: fork-and-sonometer
    topic: standing
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A tuning fork gives 4 beats per second with the fundamental of a sonometer wire when the wire is $63\,\mathrm{cm}$ long, and again when it is $65\,\mathrm{cm}$ long at the same tension. The frequency of the fork is
    options:
      - '$252\,\mathrm{Hz}$'
      - '$256\,\mathrm{Hz}$'
      - '$260\,\mathrm{Hz}$'
      - '$128\,\mathrm{Hz}$'
    answer: 'B'
    solution: |-
      The shorter wire is above the fork and the longer one below it. Frequency times length is constant, so $63(f + 4) = 65(f - 4)$ and $f = 256\,\mathrm{Hz}$. The wire itself sounds $260\,\mathrm{Hz}$ and $252\,\mathrm{Hz}$.
  - key: resonance-tube-lengths
    topic: standing
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      With a $500\,\mathrm{Hz}$ fork, a resonance tube gives its first two resonances at air-column lengths of $16\,\mathrm{cm}$ and $50\,\mathrm{cm}$. Which statements are correct?
    options:
      - 'The wavelength of the sound is $64\,\mathrm{cm}$'
      - 'The speed of sound is $340\,\mathrm{m\,s^{-1}}$'
      - 'The end correction is $1\,\mathrm{cm}$'
      - 'The next resonance is at $84\,\mathrm{cm}$'
    answer: 'B, C, D'
    solution: |-
      The lengths differ by $\lambda/2$, so $\lambda = 68\,\mathrm{cm}$ and $v = 340\,\mathrm{m\,s^{-1}}$. From $16 + e = \lambda/4$, $e = 1\,\mathrm{cm}$. The next resonance is at $50 + 34 = 84\,\mathrm{cm}$. Four times the first length ignores the end correction.
  - key: points-on-standing-wave
    topic: standing
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A string $1.2\,\mathrm{m}$ long, fixed at both ends, vibrates in its second overtone with an amplitude of $4\,\mathrm{mm}$ at the antinodes. Points P and Q are $10\,\mathrm{cm}$ and $60\,\mathrm{cm}$ from one end. The greatest difference between their displacements is about
    options:
      - '$2.0\,\mathrm{mm}$'
      - '$1.2\,\mathrm{mm}$'
      - '$6.8\,\mathrm{mm}$'
      - '$4.9\,\mathrm{mm}$'
    answer: 'C'
    solution: |-
      There are three loops, so $\lambda = 80\,\mathrm{cm}$ and $y = 4\sin(2\pi x/80)\cos\omega t$, with $x$ in centimetres.

      The factor before the cosine is $2\sqrt2\,\mathrm{mm}$ at P and $-4\,\mathrm{mm}$ at Q. They lie in neighbouring loops and move in opposite phase, so the difference reaches $4 + 2\sqrt2 \approx 6.8\,\mathrm{mm}$. Taking them in phase gives $1.2\,\mathrm{mm}$.
  - key: pulse-up-loaded-rope
    topic: travelling
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A uniform rope of length $7.5\,\mathrm{m}$ and mass $3\,\mathrm{kg}$ hangs from a beam, with a $1\,\mathrm{kg}$ block at its lower end. Short transverse pulses start from its two ends at the same instant. With $g = 10\,\mathrm{m\,s^{-2}}$, how far above the block do they meet?
    options:
      - '$1.875\,\mathrm{m}$'
      - '$2.500\,\mathrm{m}$'
      - '$3.750\,\mathrm{m}$'
      - '$3.125\,\mathrm{m}$'
    answer: 'D'
    solution: |-
      With $\mu = 0.4\,\mathrm{kg\,m^{-1}}$, the tension at height $x$ is $10 + 4x$, so $v^2 = 25 + 10x$. The rising pulse starts at $5\,\mathrm{m\,s^{-1}}$ and gains speed at $5\,\mathrm{m\,s^{-2}}$. The descending pulse starts at $10\,\mathrm{m\,s^{-1}}$ and loses speed at the same rate.

      They close at a constant $15\,\mathrm{m\,s^{-1}}$ and meet after $0.5\,\mathrm{s}$, at $x = 2.5 + 0.625 = 3.125\,\mathrm{m}$. Keeping the initial speeds gives $2.5\,\mathrm{m}$.
