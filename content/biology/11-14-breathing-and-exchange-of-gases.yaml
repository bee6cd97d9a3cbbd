name: Breathing and Exchange of Gases
class: 11
examUnits: [Human physiology]
streams: [NEET, MHTCET]
topics:
  - key: breathing
    name: Breathing and lung volumes
    remedy: |-
      Students add the wrong volumes when finding a capacity, most often by putting residual volume into vital capacity. Draw the four volumes as a stacked bar and bracket each capacity on it. For mechanics, reason in order from muscle to volume to pressure to airflow.
  - key: gas-transport
    name: Gas exchange, transport and regulation
    remedy: |-
      The direction of a shift in the oxygen dissociation curve is often reversed. Picture an exercising muscle: it is warm, acidic and rich in carbon dioxide, and it needs oxygen released, so the curve moves right. Remember too that carbon dioxide, not oxygen, is the main signal for breathing.
note: |-
  ### Ventilation

  Contraction of the diaphragm and external intercostal muscles enlarges the thorax. Pressure in the lungs falls below atmospheric pressure, and air enters. Quiet expiration follows their relaxation. Tidal volume is about 500 mL. **Residual volume** cannot be exhaled, so it is not part of vital capacity.

  ### Exchange and transport

  Gases diffuse down their partial pressure gradients.

  - About 97% of oxygen travels on haemoglobin, whose dissociation curve is sigmoid.
  - High carbon dioxide, acidity and temperature shift the curve **right** and release oxygen.
  - About 70% of carbon dioxide travels as bicarbonate, 20 to 25% as carbamino-haemoglobin and 7% in solution.

  ### Control and disorders

  The rhythm centre lies in the medulla, and the pneumotaxic centre in the pons moderates it. Carbon dioxide and hydrogen ions are the main signals. Asthma inflames the airways, whereas emphysema destroys alveolar walls.
formulas:
  - key: vital-capacity
    name: Vital capacity
    expression: 'Vital capacity is tidal volume plus the inspiratory and expiratory reserve volumes.'
    note: 'Adding residual volume gives total lung capacity.'
  - key: functional-residual-capacity
    name: Functional residual capacity
    expression: 'Functional residual capacity is expiratory reserve volume plus residual volume.'
    note: 'It is the air left in the lungs after a normal expiration.'
  - key: partial-pressures-of-oxygen
    name: Partial pressures of oxygen
    expression: 'Oxygen is at 104 mm Hg in alveoli, 95 in oxygenated blood and 40 in tissues.'
    note: 'The corresponding values for carbon dioxide are 40, 40 and 45 mm Hg.'
  - key: gas-delivery
    name: Gas delivery
    expression: 'Each 100 mL of blood delivers about 5 mL of oxygen to tissues and 4 mL of carbon dioxide to alveoli.'
    note: 'These values apply at rest.'
  - key: carbon-dioxide-transport
    name: Carbon dioxide transport
    expression: 'About 70 per cent of carbon dioxide is carried as bicarbonate.'
    note: 'Carbonic anhydrase in red cells speeds the reaction in both directions.'
  - key: shift-of-the-dissociation-curve
    name: Shift of the dissociation curve
    expression: 'Higher carbon dioxide, acidity or temperature lowers the affinity of haemoglobin for oxygen.'
    note: 'The curve shifts to the right, as it does in active tissues.'
questions:
  - key: main-form-of-carbon-dioxide
    topic: gas-transport
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      In which form is most carbon dioxide carried in human blood?
    options:
      - 'Bicarbonate ions'
      - 'Carbamino-haemoglobin'
      - 'Carboxyhaemoglobin'
      - 'Dissolved gas'
    answer: 'A'
    solution: |-
      About 70% travels as bicarbonate. Carbamino-haemoglobin carries 20 to 25%, and carboxyhaemoglobin is formed with carbon monoxide.
  - key: diaphragm-contraction
    topic: breathing
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What happens when the diaphragm and external intercostal muscles contract?
    options:
      - 'Thoracic volume rises and pressure in the lungs falls'
      - 'Thoracic volume rises and pressure in the lungs rises'
      - 'Thoracic volume falls and pressure in the lungs falls'
      - 'Thoracic volume falls and pressure in the lungs rises'
    answer: 'A'
    solution: |-
      The diaphragm flattens and the ribs lift, enlarging the thorax. Pressure in the lungs drops below atmospheric pressure, so air flows in.
  - key: air-after-quiet-breath
    topic: breathing
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A person breathes out normally and pauses. Which volumes make up the air still in the lungs?
    options:
      - 'Tidal volume and expiratory reserve volume'
      - 'Expiratory reserve volume and residual volume'
      - 'Inspiratory reserve volume and tidal volume'
      - 'Tidal volume and residual volume'
    answer: 'B'
    solution: |-
      After a normal expiration, the expiratory reserve could still be forced out and the residual volume could not. Together they form the functional residual capacity.
  - key: urge-to-breathe
    topic: gas-transport
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Read the two statements and choose the correct option.

      **Statement I:** A rise in carbon dioxide and hydrogen ions stimulates a chemosensitive area beside the respiratory rhythm centre.

      **Statement II:** The respiratory rhythm centre lies in the cerebellum.
    options:
      - 'Both statements are correct'
      - 'Both statements are incorrect'
      - 'Statement I is correct, but II is incorrect'
      - 'Statement I is incorrect, but II is correct'
    answer: 'C'
    solution: |-
      The chemosensitive area responds to carbon dioxide and hydrogen ions, so I is correct. The rhythm centre lies in the medulla oblongata, so II is incorrect.
  - key: dissociation-curve-shift
    topic: gas-transport
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The graph shows two oxygen dissociation curves for the same sample of blood.

      ![Two sigmoid curves, P and Q, of haemoglobin saturation against the partial pressure of oxygen](../figures/biology-oxygen-dissociation.svg)

      Which change would move the curve from P to Q?
    options:
      - 'A fall in carbon dioxide'
      - 'A fall in pH'
      - 'A fall in temperature'
      - 'A rise in pH'
    answer: 'B'
    solution: |-
      Q lies to the right of P, so haemoglobin holds less oxygen at the same partial pressure. More hydrogen ions (a lower pH) have this effect. The other three changes increase affinity and shift the curve left.
  - key: smoker-lung-damage
    topic: gas-transport
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** Emphysema reduces the diffusion of oxygen into the blood.

      **Reason:** In emphysema, the merging of alveoli increases the total respiratory surface.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'C'
    solution: |-
      Emphysema destroys alveolar walls. The remaining air spaces are larger, but their total surface area is smaller, which reduces diffusion. The assertion is true and the reason is false.
  - key: derive-reserve-volume
    topic: breathing
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A person has a total lung capacity of 5700 mL, a vital capacity of 4500 mL, a functional residual capacity of 2250 mL and a tidal volume of 450 mL. What are the inspiratory and expiratory reserve volumes, respectively?
    options:
      - '3450 mL and 1200 mL'
      - '2850 mL and 1200 mL'
      - '3450 mL and 1050 mL'
      - '3000 mL and 1050 mL'
    answer: 'D'
    solution: |-
      Residual volume is $5700-4500=1200$ mL, so the expiratory reserve is $2250-1200=1050$ mL. The inspiratory reserve is $4500-1050-450=3000$ mL. The value 3450 mL is the inspiratory capacity, which includes the tidal volume.
  - key: oxygen-use-in-exercise
    topic: gas-transport
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A runner's blood has 15 g of haemoglobin per 100 mL, and each gram binds $\frac{4}{3}$ mL of oxygen when saturated. Saturation is 95% in arterial blood and 35% in mixed venous blood. The heart beats 150 times a minute with a stroke volume of 100 mL. Ignoring dissolved oxygen, how much oxygen do the tissues take up each minute?
    options:
      - '750 mL'
      - '1050 mL'
      - '1800 mL'
      - '2850 mL'
    answer: 'C'
    solution: |-
      Saturated blood holds $15\times\frac{4}{3}=20$ mL per 100 mL. The tissues remove 60% of this, or 12 mL from each 100 mL stroke. In a minute they take $150\times12=1800$ mL. The value 2850 mL is the oxygen that arrives, and 750 mL uses the resting delivery of 5 mL per 100 mL.
