name: Alternating Current
class: 12
examUnits: [Electromagnetic induction and alternating currents]
streams: [JEE, NEET, MHTCET]
topics:
  - key: rms-and-reactance
    name: RMS values and reactance
    remedy: |-
      Students mix peak values with rms values and put $f$ where $\omega$ belongs. A meter reading or a supply rating is rms, while the coefficient of the sine is the peak. Write down $\omega$, then $X_L = \omega L$ and $X_C = 1/(\omega C)$, before finding any current.
  - key: lcr-circuits
    name: LCR circuits and resonance
    remedy: |-
      The usual error is to add the voltages across $R$, $L$ and $C$ as plain numbers. Draw the phasors with the current as reference: $V_L$ and $V_C$ subtract, and their difference is at right angles to $V_R$. At resonance they cancel, but neither is zero.
  - key: power-and-transformers
    name: AC power and transformers
    remedy: |-
      Students write $P = VI$ and leave out the power factor. Only resistance takes average power, so check with $P = I_{\text{rms}}^2R$. In a transformer, find the current from the power balance, and apply the efficiency to the input power.
note: |-
  ### Single elements

  Meters read **rms** values. For a sine wave the rms value is the peak divided by $\sqrt2$.
  - In a resistor the current is in phase with the voltage.
  - In an inductor the current **lags** by $90^\circ$, and the reactance grows with frequency.
  - In a capacitor the current **leads** by $90^\circ$, and the reactance falls with frequency.

  ### Series LCR circuit

  The current is common, so take it as the reference phasor and add the voltages as vectors. Below resonance the circuit is capacitive; above resonance it is inductive. At resonance $X_L = X_C$, the impedance is just $R$ and the current is greatest. The voltages across $L$ and $C$ may then far exceed the supply voltage.

  ### Power and transformers

  Only resistance dissipates energy over a full cycle. A pure inductor or capacitor carries a **wattless** current. A transformer changes voltage and current but never frequency, and does not work on steady DC. Laminating its core reduces the loss due to eddy currents.
formulas:
  - key: rms-value
    name: RMS value
    expression: '$$I_{\text{rms}} = \frac{I_0}{\sqrt2}$$'
    note: '$I_0$ is the peak current. Holds for a sinusoidal current, and likewise for voltage.'
  - key: inductive-reactance
    name: Inductive reactance
    expression: '$$X_L = \omega L$$'
    note: '$L$ is the inductance and $\omega = 2\pi f$. The current lags the voltage by $90^\circ$.'
  - key: capacitive-reactance
    name: Capacitive reactance
    expression: '$$X_C = \frac{1}{\omega C}$$'
    note: '$C$ is the capacitance. The current leads the voltage by $90^\circ$.'
  - key: series-impedance
    name: Series impedance
    expression: '$$Z = \sqrt{R^2 + (X_L - X_C)^2}$$'
    note: 'For $R$, $L$ and $C$ in series; the current is $V/Z$.'
  - key: phase-angle
    name: Phase angle
    expression: '$$\tan\phi = \frac{X_L - X_C}{R}$$'
    note: '$\phi$ is the angle by which the supply voltage leads the current in a series circuit.'
  - key: resonant-frequency
    name: Resonant frequency
    expression: '$$\omega_0 = \frac{1}{\sqrt{LC}}$$'
    note: 'At this angular frequency a series circuit has $Z = R$ and unit power factor.'
  - key: average-power
    name: Average power
    expression: '$$P = V_{\text{rms}}I_{\text{rms}}\cos\phi$$'
    note: '$\cos\phi = R/Z$ is the power factor of a series circuit.'
  - key: ideal-transformer
    name: Ideal transformer
    expression: '$$\frac{V_s}{V_p} = \frac{N_s}{N_p} = \frac{I_p}{I_s}$$'
    note: '$N$ is the number of turns of the primary ($p$) or secondary ($s$). Assumes no flux leakage or energy loss.'
questions:
  - key: capacitor-phase
    topic: rms-and-reactance
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      An ideal capacitor is connected to a sinusoidal source. The current in the circuit
    options:
      - 'leads the voltage by $\pi/4$'
      - 'leads the voltage by $\pi/2$'
      - 'is in phase with the voltage'
      - 'lags the voltage by $\pi/2$'
    answer: 'B'
    solution: |-
      With $q = CV_0\sin\omega t$, the current is $i = dq/dt = \omega CV_0\sin(\omega t + \pi/2)$, so it leads by $\pi/2$. A lag of $\pi/2$ belongs to an inductor.
  - key: inductor-ammeter
    topic: rms-and-reactance
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A voltage $v = 120\sqrt2\sin(400t)$, in SI units, is applied to an ideal $75\,\mathrm{mH}$ inductor. What does an AC ammeter in series read?
    options:
      - '$2\sqrt2\,\mathrm{A}$'
      - '$4\sqrt2\,\mathrm{A}$'
      - '$(2/\pi)\,\mathrm{A}$'
      - '$4\,\mathrm{A}$'
    answer: 'D'
    solution: |-
      $X_L = 400 \times 0.075 = 30\,\Omega$ and $V_{\text{rms}} = 120\,\mathrm{V}$. The meter reads the rms current, $120/30 = 4\,\mathrm{A}$. The value $4\sqrt2\,\mathrm{A}$ is the peak current.
  - key: three-voltmeters
    topic: lcr-circuits
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In a series LCR circuit the rms voltages across the resistor, inductor and capacitor are $24\,\mathrm{V}$, $50\,\mathrm{V}$ and $32\,\mathrm{V}$ respectively. The rms supply voltage is
    options:
      - '$64\,\mathrm{V}$'
      - '$106\,\mathrm{V}$'
      - '$42\,\mathrm{V}$'
      - '$30\,\mathrm{V}$'
    answer: 'D'
    solution: |-
      $V_L$ and $V_C$ are in antiphase and leave $18\,\mathrm{V}$ at right angles to $V_R$. So $V = \sqrt{24^2 + 18^2} = 30\,\mathrm{V}$. Adding the three readings to get $106\,\mathrm{V}$ ignores their phases.
  - key: transformer-primary-current
    topic: power-and-transformers
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A transformer of efficiency $80\%$ runs a $24\,\mathrm{V}$, $96\,\mathrm{W}$ lamp at its rating from $240\,\mathrm{V}$ mains. Taking the power factor as 1, the primary current is
    options:
      - '$0.50\,\mathrm{A}$'
      - '$0.32\,\mathrm{A}$'
      - '$0.40\,\mathrm{A}$'
      - '$5.0\,\mathrm{A}$'
    answer: 'A'
    solution: |-
      The input power is $96/0.8 = 120\,\mathrm{W}$, so $I_p = 120/240 = 0.50\,\mathrm{A}$. Multiplying the output by the efficiency instead of dividing gives $0.32\,\mathrm{A}$.
  - key: series-circuit-power
    topic: power-and-transformers
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      The figure gives the resistance and reactances of a series circuit connected to a $100\,\mathrm{V}$ (rms) source. Find the average power drawn from the source, in watts.

      ![A 100 volt AC source in series with a 16 ohm resistor, an inductor of reactance 30 ohms and a capacitor of reactance 18 ohms](../figures/physics-series-lcr-reactances.svg)
    answer: '400'
    solution: |-
      $Z = \sqrt{16^2 + (30 - 18)^2} = 20\,\Omega$, so $I_{\text{rms}} = 5\,\mathrm{A}$. Only the resistor takes average power: $P = 5^2 \times 16 = 400\,\mathrm{W}$. The product $VI = 500$ leaves out the power factor $0.8$.
  - key: capacitor-voltage-at-resonance
    topic: lcr-circuits
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A series circuit with $R = 25\,\Omega$, $L = 0.2\,\mathrm{H}$ and $C = 5\,\mathrm{\mu F}$ is driven at resonance by a $10\,\mathrm{V}$ (rms) source. The rms voltage across the capacitor is
    options:
      - '$0\,\mathrm{V}$'
      - '$80\,\mathrm{V}$'
      - '$10\,\mathrm{V}$'
      - '$160\,\mathrm{V}$'
    answer: 'B'
    solution: |-
      $\omega_0 = 1/\sqrt{LC} = 1000\,\mathrm{rad\,s^{-1}}$, so $X_C = 200\,\Omega$. The current is $10/25 = 0.4\,\mathrm{A}$ and $V_C = 0.4 \times 200 = 80\,\mathrm{V}$. It is the voltage across $L$ and $C$ together that is zero.
  - key: mixed-source-current
    topic: rms-and-reactance
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A source of emf $e = 12 + 20\sqrt2\sin(100t)$, in SI units, is connected to a coil of resistance $4\,\Omega$ and inductance $30\,\mathrm{mH}$. In the steady state the rms current is
    options:
      - '$6.4\,\mathrm{A}$'
      - '$7.0\,\mathrm{A}$'
      - '$5.0\,\mathrm{A}$'
      - '$4.7\,\mathrm{A}$'
    answer: 'C'
    solution: |-
      The constant part meets only the resistance and drives $12/4 = 3\,\mathrm{A}$. The alternating part meets $Z = \sqrt{4^2 + 3^2} = 5\,\Omega$ and drives $20/5 = 4\,\mathrm{A}$ rms. The cross term in $i^2$ averages to zero, so $I_{\text{rms}} = \sqrt{3^2 + 4^2} = 5.0\,\mathrm{A}$. Using $5\,\Omega$ for both parts gives $4.7\,\mathrm{A}$.
  - key: equal-currents-at-two-frequencies
    topic: lcr-circuits
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A series LCR circuit with $R = 40\,\Omega$ is driven at a fixed rms voltage. At each of the angular frequencies $200\,\mathrm{rad\,s^{-1}}$ and $800\,\mathrm{rad\,s^{-1}}$ it draws $64\%$ of the average power that it draws at resonance. The capacitance is
    options:
      - '$62.5\,\mathrm{\mu F}$'
      - '$80\,\mathrm{\mu F}$'
      - '$125\,\mathrm{\mu F}$'
      - '$250\,\mathrm{\mu F}$'
    answer: 'C'
    solution: |-
      $P/P_{\max} = R^2/Z^2 = 0.64$ gives $Z = 50\,\Omega$, so the net reactance is $-30\,\Omega$ at the lower frequency and $+30\,\Omega$ at the higher.

      Equal and opposite reactances require $\omega_0^2 = 200 \times 800$, so $1/(800C) = 200L$. Then $800L - 200L = 30$ and $L = 0.05\,\mathrm{H}$.

      Hence $C = 1/(\omega_0^2L) = 125\,\mathrm{\mu F}$. Taking $\omega_0$ as the arithmetic mean, 500, gives $80\,\mathrm{\mu F}$.
